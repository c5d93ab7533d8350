import type { Company, Member, Profile } from '@fleetbook/domain/companies/companies.schemas';
import { useState } from 'react';
import { useStore } from 'zustand';

import type { SessionState } from './session';
import { useSync } from './sync-provider';

export function useSessionState<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useSync().session.store, selector);
}

export function useProfile(): Profile {
  return useLastPresentValue('profile', (state) => state.profile);
}

export function useMember(): Member {
  return useLastPresentValue('member', (state) => state.profile?.member);
}

export function useCompany(): Company {
  return useLastPresentValue('company', (state) => state.profile?.company);
}

/** A screen or sheet stays mounted while it animates out after sign-out, so it keeps the last value. */
function useLastPresentValue<Value>(
  name: string,
  selector: (state: SessionState) => Value | null | undefined,
): Value {
  const currentValue = useSessionState(selector);
  const [lastValue, setLastValue] = useState(currentValue);
  if (currentValue && currentValue !== lastValue) setLastValue(currentValue);

  const value = currentValue ?? lastValue;
  if (!value) throw new Error(`The session has no ${name}: the component is outside its route guard`);
  return value;
}
