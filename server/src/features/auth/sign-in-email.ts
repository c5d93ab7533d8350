import type { Email } from '../../ports/mailer';

export function createSignInEmail(to: string, code: string, lifetimeMinutes: number): Email {
  const text = `Your Fleetbook sign-in code is ${code}. It works once, for ${lifetimeMinutes} minutes.`;
  return { to, subject: 'Your Fleetbook sign-in code', text, html: `<p>${text}</p>` };
}
