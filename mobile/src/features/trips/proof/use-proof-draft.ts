import { useEffect, useMemo, useState } from 'react';
import { z } from 'zod';

import { useDependencies } from '../../../ports/dependencies';
import { createStoredValue, type StoredValue } from '../../../sync/stored-value';
import { useOwnerId } from '../use-trip-recorder';

const proofValuesSchema = z.object({
  recipient: z.string(),
  photoIds: z.array(z.string()),
  note: z.string(),
  signature: z.string(),
});
export type ProofValues = z.infer<typeof proofValuesSchema>;

const EMPTY_VALUES: ProofValues = { recipient: '', photoIds: [], note: '', signature: '' };

export interface ProofDraft {
  initialValues: ProofValues;
  write: StoredValue<ProofValues>['write'];
}

/** The proof as typed so far; null until it is read. Android can kill the app while the camera is open. */
export function useProofDraft(deliveryId: string): ProofDraft | null {
  const { keyValueStorage } = useDependencies();
  const key = `proof-draft/${useOwnerId()}/${deliveryId}`;
  const stored = useMemo(
    () => createStoredValue(keyValueStorage, key, proofValuesSchema),
    [keyValueStorage, key],
  );
  const [draft, setDraft] = useState<ProofDraft | null>(null);

  useEffect(() => {
    void stored
      .read()
      .then((values) => setDraft({ initialValues: values ?? EMPTY_VALUES, write: stored.write }));
  }, [stored]);

  return draft;
}
