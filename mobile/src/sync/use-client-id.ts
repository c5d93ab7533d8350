import { useState } from 'react';

import { useDependencies } from '../ports/dependencies';

/**
 * The `id` for a create request. It stays the same across retries, so the server creates the record once.
 * A component that stays mounted calls `renewId` after a success.
 */
export function useClientId(): { id: string; renewId: () => void } {
  const { idGenerator } = useDependencies();
  const [id, setId] = useState(() => idGenerator.generateId());
  return { id, renewId: () => setId(idGenerator.generateId()) };
}
