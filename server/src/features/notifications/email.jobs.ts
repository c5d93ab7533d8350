import type { ServerContext } from '../../context';
import type { TaskPayloads } from '../../jobs/enqueue-task';
import { renderInvoicePdf } from '../invoices/pdf/render-invoice-pdf';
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
  const pdf = message.attachedInvoiceId && (await renderInvoicePdf(database, message.attachedInvoiceId));
  await mailer.sendEmail({
    ...email,
    to,
    attachments: pdf ? [{ ...pdf, contentType: 'application/pdf' }] : [],
  });
}
