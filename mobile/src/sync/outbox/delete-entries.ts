import type { AppDependencies } from '../../ports/dependencies';
import type { StoredEntry } from '../../ports/outbox-store';

/** Rows go first: a kill in between then leaves an unused file, not an entry without its photo. */
export async function deleteEntries(
  { outboxStore, photos }: Pick<AppDependencies, 'outboxStore' | 'photos'>,
  entries: readonly StoredEntry[],
): Promise<void> {
  await outboxStore.remove(entries);
  for (const { entry } of entries) {
    if (entry.kind === 'photo') await photos.deletePhoto(entry.photoId);
  }
}
