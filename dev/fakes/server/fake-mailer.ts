import type { Email, Mailer } from '@fleetbook/server/ports/mailer';

export interface FakeMailer extends Mailer {
  emails: Email[];
  isFailing: boolean;
}

export function createFakeMailer(onEmail?: (email: Email) => void): FakeMailer {
  const mailer: FakeMailer = {
    emails: [],
    isFailing: false,
    sendEmail: async (email) => {
      if (mailer.isFailing) throw new Error('The fake mailer is set to fail');
      mailer.emails.push(email);
      onEmail?.(email);
    },
  };
  return mailer;
}
