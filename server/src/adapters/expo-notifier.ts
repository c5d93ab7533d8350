import { z } from 'zod';

import type { Notifier, PushOutcome } from '../ports/notifier';
import { splitIntoChunks } from '../split-into-chunks';

const MAX_MESSAGES_PER_REQUEST = 100;
const MAX_RECEIPTS_PER_REQUEST = 1000;
const DEFAULT_TIMEOUT_MS = 10_000;

/** The shape of a ticket and of a receipt. */
const resultSchema = z.object({
  status: z.enum(['ok', 'error']),
  id: z.string().optional(),
  message: z.string().optional(),
  details: z.object({ error: z.string().optional() }).optional(),
});

interface ExpoOptions {
  url: string;
  accessToken?: string;
  timeoutMs?: number;
}

export function createExpoNotifier(options: ExpoOptions): Notifier {
  return {
    sendPushes: async (messages) => {
      const outcomes: PushOutcome[] = [];
      for (const chunk of splitIntoChunks(messages, MAX_MESSAGES_PER_REQUEST)) {
        const body = chunk.map(({ token, ...content }) => ({
          ...content,
          to: token,
          sound: 'default',
          priority: 'high',
        }));
        const tickets = await postJson(options, 'send', body, z.array(resultSchema).length(chunk.length));
        outcomes.push(...tickets.map(convertResult));
      }
      return outcomes;
    },

    getReceipts: async (receiptIds) => {
      const outcomes: Record<string, PushOutcome> = {};
      for (const ids of splitIntoChunks(receiptIds, MAX_RECEIPTS_PER_REQUEST)) {
        const receipts = await postJson(options, 'getReceipts', { ids }, z.record(z.string(), resultSchema));
        for (const [id, receipt] of Object.entries(receipts)) outcomes[id] = convertResult(receipt);
      }
      return outcomes;
    },
  };
}

function convertResult({ status, id, message, details }: z.infer<typeof resultSchema>): PushOutcome {
  if (status === 'ok') return { status: 'ok', receiptId: id };
  if (details?.error === 'DeviceNotRegistered') return { status: 'unregistered' };
  return { status: 'failed', reason: details?.error ?? message ?? 'Unknown error' };
}

async function postJson<Data>(
  { url, accessToken, timeoutMs = DEFAULT_TIMEOUT_MS }: ExpoOptions,
  operation: 'send' | 'getReceipts',
  body: unknown,
  dataSchema: z.ZodType<Data>,
): Promise<Data> {
  const response = await fetch(`${url}/--/api/v2/push/${operation}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!response.ok) throw new Error(`Expo push ${operation} answered with HTTP ${response.status}`);
  return z.object({ data: dataSchema }).parse(await response.json()).data;
}
