import { useEffect, useState } from 'react';

import { useDependencies } from '../../ports/dependencies';
import type { PermissionStatus } from '../../ports/permission';

/** Reads the permission again on each return to the app, because the user can change it in Settings. */
export function usePushPermission(): PermissionStatus | undefined {
  const { push, appLifecycle } = useDependencies();
  const [permission, setPermission] = useState<PermissionStatus>();

  useEffect(() => {
    const readPermission = (): void => void push.getPermission().then(setPermission);
    readPermission();
    return appLifecycle.subscribe(readPermission);
  }, [push, appLifecycle]);

  return permission;
}
