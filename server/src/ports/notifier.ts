export interface PushMessage {
  token: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface Notifier {
  sendPushes: (messages: PushMessage[]) => Promise<void>;
}
