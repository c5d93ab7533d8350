import { useDependencies } from '../../ports/dependencies';
import { useSync } from '../../sync/sync-provider';
import { revokeSignedOutToken, storeSignedOutToken } from '../../sync/token-revocation';

/** Signs out without a question, also offline. Unmounting the member's routes stops their background work. */
export function useSignOut(): () => Promise<void> {
  const dependencies = useDependencies();
  const { session } = useSync();

  return async () => {
    const token = await session.getToken();
    if (token !== null) await storeSignedOutToken(dependencies, token);
    await session.end();
    // They name the account's deliveries and amounts, and the phone may pass to another user.
    dependencies.push.dismissNotifications().catch(() => undefined);
    // A failed revocation is repeated when the connection returns.
    revokeSignedOutToken(dependencies).catch(() => undefined);
  };
}
