import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useSessionState } from '../../sync/use-session';
import { getHomePath } from './route-access';

export function HomeRedirect(): ReactNode {
  return <Redirect href={useSessionState(getHomePath)} />;
}
