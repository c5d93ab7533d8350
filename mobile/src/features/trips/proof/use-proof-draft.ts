import { useEffect, useState } from 'react';
import { z } from 'zod';

import { useDependencies } from '../../../ports/dependencies';
import { coalesceCalls } from '../../../sync/coalesce-calls';
import { createStoredValue, type StoredValue } from '../../../sync/stored-value';
import { useOwnerId } from '../use-trip-recorder';

const proofValuesSchema = z.object({
  recipient: z.string(),
  photoIds: z.array(z.string()),
  note: z.string(),
  signature: z.string(),
});
type ProofValues = z.infer<typeof proofValuesSchema>;

const EMPTY_VALUES: ProofValues = { recipient: '', photoIds: [], note: '', signature: '' };

export interface ProofDraft {
  initialValues: ProofValues;
  write: StoredValue<ProofValues>['write'];
}

/** The proof as typed so far; null until it is read. Android can kill the app while the camera is open. */
export function useProofDraft(deliveryId: string): ProofDraft | null {
  const { keyValueStorage } = useDependencies();
  const key = `proof-draft/${useOwnerId()}/${deliveryId}`;
  const [draft, setDraft] = useState<ProofDraft | null>(null);

  useEffect(() => {
    void openDraft(createStoredValue(keyValueStorage, key, proofValuesSchema)).then(setDraft);
  }, [keyValueStorage, key]);

  return draft;
}

async function openDraft(stored: StoredValue<ProofValues>): Promise<ProofDraft> {
  let latestValues = await stored.read();
  // A signature changes the values on every frame, so only the latest ones are written.
  const writeLatestValues = coalesceCalls(() => stored.write(latestValues));

  return {
    initialValues: latestValues ?? EMPTY_VALUES,
    write(values) {
      latestValues = values;
      return writeLatestValues();
    },
  };
}
