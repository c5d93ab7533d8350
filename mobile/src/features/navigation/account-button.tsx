import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useMember } from '../../sync/use-session';
import { AvatarButton } from '../../ui/avatar';

/** Opens Account for carriers and drivers. A shipper has the Account tab, so it renders nothing for one. */
export function AccountButton(): ReactNode {
  const { displayName, companyType } = useMember();
  if (companyType === 'shipper') return null;
  return (
    <AvatarButton name={displayName} label="Account" onPress={() => router.navigate('/account/overview')} />
  );
}
