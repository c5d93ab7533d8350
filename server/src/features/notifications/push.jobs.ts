import type { ServerContext } from '../../context';
import { enqueueTask, type TaskPayloads } from '../../jobs/enqueue-task';
import { deletePushToken, readPushTokens } from './notifications.queries';

const RECEIPT_DELAY_MINUTES = 15;

// A push is limited to 4,096 bytes, and a character can take 4.
const MAX_TITLE_LENGTH = 150;
const MAX_BODY_LENGTH = 500;

function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length <= maxLength ? text : `${characters.slice(0, maxLength - 1).join('')}…`;
}

export async function sendPush(
  { database, notifier, logger }: ServerContext,
  { memberUid, channelId, message }: TaskPayloads['sendPush'],
): Promise<void> {
  const tokens = await readPushTokens(database, memberUid);
  const outcomes = await notifier.sendPushes(
    tokens.map((token) => ({
      token,
      channelId,
      title: truncateText(message.title, MAX_TITLE_LENGTH),
      body: truncateText(message.body, MAX_BODY_LENGTH),
      data: { ...message.data, path: message.path },
    })),
  );

  const tokensByReceiptId: Record<string, string> = {};
  for (const [index, token] of tokens.entries()) {
    const outcome = outcomes[index];
    if (outcome?.status === 'ok' && outcome.receiptId) tokensByReceiptId[outcome.receiptId] = token;
    if (outcome?.status === 'unregistered') await deletePushToken(database, token);
    if (outcome?.status === 'failed') logger.warn({ memberUid, reason: outcome.reason }, 'Push was refused');
  }
  if (Object.keys(tokensByReceiptId).length > 0) {
    await enqueueTask(database, 'checkPushReceipts', { tokensByReceiptId }, RECEIPT_DELAY_MINUTES);
  }

  // Retried only when no phone got it, because a retry goes to all of the member's phones.
  const statuses = outcomes.map((outcome) => outcome.status);
  if (statuses.includes('failed') && !statuses.includes('ok')) {
    throw new Error(`No phone of member ${memberUid} accepted the push`);
  }
}

export async function checkPushReceipts(
  { database, notifier, logger }: ServerContext,
  { tokensByReceiptId }: TaskPayloads['checkPushReceipts'],
): Promise<void> {
  const receipts = await notifier.getReceipts(Object.keys(tokensByReceiptId));

  for (const [receiptId, token] of Object.entries(tokensByReceiptId)) {
    const receipt = receipts[receiptId];
    if (receipt?.status === 'unregistered') await deletePushToken(database, token);
    if (receipt?.status === 'failed')
      logger.error({ receiptId, reason: receipt.reason }, 'Push was not delivered');
  }
}
