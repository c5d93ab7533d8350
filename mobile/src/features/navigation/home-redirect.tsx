import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useSessionState } from '../../sync/use-session';
import { useHasStoredTrip } from '../trips/use-has-stored-trip';
import { getHomePath } from './route-access';

/** Opens the role's first tab, or Drive for an office member who is on a trip. */
export function HomeRedirect(): ReactNode {
  const homePath = useSessionState(getHomePath);
  const hasStoredTrip = useHasStoredTrip();
  if (hasStoredTrip === undefined) return null;
  return <Redirect href={hasStoredTrip ? '/today' : homePath} />;
}
