import type { ServerContext } from '../../context';
import type { TaskPayloads } from '../../jobs/enqueue-task';
import { renderEmail } from './email-layout';
import { findEmailAddress } from './notifications.queries';

export async function sendEmail(
  { database, mailer, settings }: ServerContext,
  { memberUid, message }: TaskPayloads['sendEmail'],
): Promise<void> {
  const to = await findEmailAddress(database, memberUid);
  if (to === undefined) return;

  const email = renderEmail({
    ...message,
    button: { label: 'Open in Fleetbook', url: `${settings.publicUrl}/open?path=${message.path}` },
    footnote: 'Choose which emails you get in the app, under Account, then Notifications.',
  });
  await mailer.sendEmail({ ...email, to });
}
