import { createTransport } from 'nodemailer';

import type { Mailer } from '../ports/mailer';

const DEFAULT_TIMEOUT_MS = 10_000;

export function createSmtpMailer({
  url,
  from,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: {
  url: string;
  from: string;
  timeoutMs?: number;
}): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    sendEmail: async (email) => {
      await transport.sendMail({ ...email, from });
    },
  };
}
