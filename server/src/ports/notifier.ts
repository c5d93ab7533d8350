export interface PushMessage {
  token: string;
  title: string;
  body: string;
  /** The Android channel, which the app creates. */
  channelId: string;
  data: Record<string, string>;
}

/** `unregistered`: the app was uninstalled, so the token must be deleted. */
export type PushOutcome =
  { status: 'ok'; receiptId?: string } | { status: 'unregistered' } | { status: 'failed'; reason: string };

export interface Notifier {
  /** Returns one outcome for each message, in order. Rejects when the push service cannot be reached. */
  sendPushes: (messages: PushMessage[]) => Promise<PushOutcome[]>;
  /** Returns the final outcomes by receipt id, without those that are not ready yet. */
  getReceipts: (receiptIds: string[]) => Promise<Record<string, PushOutcome>>;
}
