import type { Email } from '../../ports/mailer';
import { renderEmail } from '../notifications/email-layout';

export function createSignInEmail(to: string, code: string, lifetimeMinutes: number): Email {
  const email = renderEmail({
    title: 'Your Fleetbook sign-in code',
    body: `Enter this code in the app. It works once, for ${lifetimeMinutes} minutes.`,
    code,
    footnote: 'If you did not ask for a code, you can ignore this email.',
  });
  return { ...email, to };
}
