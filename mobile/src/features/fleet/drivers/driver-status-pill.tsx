import type { Driver } from '@fleetbook/domain/fleet/drivers.schemas';
import type { ReactElement } from 'react';

import { useMember } from '../../../sync/use-session';
import { Pill } from '../../../ui/pill';

export function DriverStatusPill({ driver }: { driver: Driver }): ReactElement {
  const { uid } = useMember();
  if (driver.archived) return <Pill label="Archived" tone="neutral" />;
  if (driver.memberUid === null) return <Pill label="No app yet" tone="warning" />;
  return driver.memberUid === uid ? (
    <Pill label="You" tone="accent" />
  ) : (
    <Pill label="Uses the app" tone="success" />
  );
}
