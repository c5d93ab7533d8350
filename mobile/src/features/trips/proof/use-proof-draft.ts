import { useEffect, useState } from 'react';

import { useDependencies } from '../../../ports/dependencies';
import type { Job } from '../job';
import { useOwnerId } from '../use-trip-recorder';
import { openProofDraft, type ProofDraft } from './proof-draft';

/** The proof as typed so far; null until it is read. Android can kill the app while the camera is open. */
export function useProofDraft({ id, status }: Job): ProofDraft | null {
  const dependencies = useDependencies();
  const ownerId = useOwnerId();
  const [draft, setDraft] = useState<ProofDraft | null>(null);

  useEffect(() => {
    // A link to another job's proof must not replace the current trip's draft.
    if (status === 'atDropoff') void openProofDraft(dependencies, ownerId, id).then(setDraft);
  }, [dependencies, ownerId, id, status]);

  return draft;
}
