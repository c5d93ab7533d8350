import { z } from 'zod';

import type { AppDependencies } from '../../../ports/dependencies';
import { coalesceCalls } from '../../../sync/coalesce-calls';
import { createStoredValue } from '../../../sync/stored-value';

const storedDraftSchema = z.object({
  deliveryId: z.string(),
  values: z.object({
    recipient: z.string(),
    photoIds: z.array(z.string()),
    note: z.string(),
    signature: z.string(),
  }),
});
type StoredDraft = z.infer<typeof storedDraftSchema>;
type ProofValues = StoredDraft['values'];
type DraftDependencies = Pick<AppDependencies, 'keyValueStorage' | 'outboxStore' | 'photos'>;

const EMPTY_VALUES: ProofValues = { recipient: '', photoIds: [], note: '', signature: '' };

export interface ProofDraft {
  initialValues: ProofValues;
  write: (values: ProofValues | null) => Promise<void>;
}

/** A driver has one trip at a time, so opening a job's draft deletes the abandoned draft of an earlier job. */
export async function openProofDraft(
  dependencies: DraftDependencies,
  ownerId: string,
  deliveryId: string,
): Promise<ProofDraft> {
  const stored = createStoredValue(dependencies.keyValueStorage, `proof-draft/${ownerId}`, storedDraftSchema);
  const previousDraft = await stored.read();
  let latestValues = previousDraft?.deliveryId === deliveryId ? previousDraft.values : null;
  // A signature changes the values on every frame, so only the latest ones are written.
  const writeLatestValues = coalesceCalls(() =>
    stored.write(latestValues && { deliveryId, values: latestValues }),
  );

  if (previousDraft !== null && latestValues === null) {
    await deleteDraftPhotos(dependencies, ownerId, previousDraft);
  }
  return {
    initialValues: latestValues ?? EMPTY_VALUES,
    write(values) {
      latestValues = values;
      return writeLatestValues();
    },
  };
}

async function deleteDraftPhotos(
  { outboxStore, photos }: DraftDependencies,
  ownerId: string,
  { deliveryId, values }: StoredDraft,
): Promise<void> {
  // A kill right after the submission leaves the draft behind, while the outbox needs its photos.
  const entries = await outboxStore.readJobEntries(ownerId, deliveryId);
  const queuedIds = entries.flatMap(({ entry }) => (entry.kind === 'photo' ? [entry.photoId] : []));
  const unusedIds = values.photoIds.filter((photoId) => !queuedIds.includes(photoId));
  await Promise.allSettled(unusedIds.map((photoId) => photos.deletePhoto(photoId)));
}
