import { hasPermission } from '@fleetbook/domain/companies/permissions';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useMember } from '../../../sync/use-session';
import { StackLayout } from '../../navigation/stack-layout';

export function AdminLayout(): ReactNode {
  return hasPermission(useMember(), 'company.manage') ? <StackLayout /> : <Redirect href="/" />;
}
