import { MAX_PAGE_SIZE } from '@fleetbook/domain/common/limits';
import { hasPermission } from '@fleetbook/domain/companies/permissions';
import { type Driver, driverInputSchema } from '@fleetbook/domain/fleet/drivers.schemas';
import { z } from 'zod';

import { describeError } from '../../../sync/describe-error';
import { type PagedQuery, usePagedQuery } from '../../../sync/use-api-query';
import { useClientId } from '../../../sync/use-client-id';
import { useMember } from '../../../sync/use-session';
import { type AppForm, useAppForm } from '../../../ui/form/use-app-form';
import { listDrivers } from '../../fleet/drivers.api';
import { useCreateDriver } from '../../fleet/fleet.mutations';

const driverChoiceSchema = z.object({
  driverId: z.string().min(1, 'Choose a driver'),
  newDriver: driverInputSchema.optional(),
});

interface DriverChoiceValues {
  driverId: string;
  newDriver: { name: string; licenceNo: string; phone: string };
}

export interface DriverChoice {
  form: AppForm<DriverChoiceValues>;
  /** The records that nobody is linked to. */
  drivers: PagedQuery<Driver>;
  /** The `driverId` that stands for a new record, which is then created with this id. */
  newDriverId: string;
}

/** A form that chooses a Driver record, or creates one, and passes its id to `onSubmit`. */
export function useDriverChoice(
  defaultName: string,
  onSubmit: (driverId: string) => Promise<unknown>,
): DriverChoice {
  const { id: newDriverId } = useClientId();
  const drivers = useUnlinkedDrivers();
  const hasNoChoice = drivers.data?.length === 0 && !drivers.hasNextPage;
  const addDriver = useCreateDriver();
  const form = useAppForm({
    defaultValues: {
      driverId: hasNoChoice ? newDriverId : '',
      newDriver: { name: defaultName, licenceNo: '', phone: '' },
    },
    schema: driverChoiceSchema,
    toInput: (values) => (values.driverId === newDriverId ? values : { driverId: values.driverId }),
    describeError,
    onSubmit: async ({ driverId, newDriver }) => {
      if (newDriver) await addDriver.mutateAsync({ ...newDriver, id: driverId });
      await onSubmit(driverId);
    },
  });
  return { form, drivers, newDriverId };
}

function useUnlinkedDrivers(): PagedQuery<Driver> {
  const enabled = hasPermission(useMember(), 'fleet.manage');
  return usePagedQuery(
    ['drivers', 'unlinked'],
    async (client, cursor) => {
      const { items, nextCursor } = await listDrivers(client, {
        archived: false,
        limit: MAX_PAGE_SIZE,
        cursor,
      });
      return { items: items.filter((driver) => driver.memberUid === null), nextCursor };
    },
    { enabled },
  );
}
