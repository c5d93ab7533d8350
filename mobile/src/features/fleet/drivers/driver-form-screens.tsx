import { type Driver, type DriverInput, driverInputSchema } from '@fleetbook/domain/fleet/drivers.schemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryScreen } from '../../../sync/components/query-screen';
import { describeError } from '../../../sync/describe-error';
import { useClientId } from '../../../sync/use-client-id';
import { useOfflineReason } from '../../../sync/use-is-offline';
import { Card } from '../../../ui/card';
import { useAppForm } from '../../../ui/form/use-app-form';
import { navigateBack } from '../../../ui/screen/back-button';
import { FormScreen } from '../../../ui/screen/form-screen';
import { useToast } from '../../../ui/toast';
import { useCreateDriver, useUpdateDriver } from '../fleet.mutations';
import { useDriver } from '../fleet.queries';
import { DriverFields } from './driver-fields';

export function NewDriverScreen(): ReactNode {
  const { id } = useClientId();
  const createDriver = useCreateDriver();
  return <DriverForm onSave={(input) => createDriver.mutateAsync({ ...input, id })} />;
}

export function EditDriverScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const updateDriver = useUpdateDriver(id);
  return (
    <QueryScreen query={useDriver(id)} title="Edit driver" subject="this driver">
      {(driver) => <DriverForm driver={driver} onSave={updateDriver.mutateAsync} />}
    </QueryScreen>
  );
}

function DriverForm({
  driver,
  onSave,
}: {
  driver?: Driver;
  onSave: (input: DriverInput) => Promise<Driver>;
}): ReactNode {
  const toast = useToast();
  const offlineReason = useOfflineReason('save this driver');
  const form = useAppForm({
    defaultValues: {
      name: driver?.name ?? '',
      licenceNo: driver?.licenceNo ?? '',
      phone: driver?.phone ?? '',
    },
    schema: driverInputSchema,
    describeError,
    onSubmit: async (input) => {
      const { name } = await onSave(input);
      toast.showSuccess(`${name} ${driver ? 'saved' : 'added'}`);
      navigateBack();
    },
  });

  return (
    <form.AppForm>
      <form.DiscardWarning />
      <FormScreen
        title={driver ? 'Edit driver' : 'New driver'}
        footer={<form.SubmitButton label="Save driver" disabledReason={offlineReason} />}
      >
        <Card>
          <DriverFields form={form} fields={{ name: 'name', licenceNo: 'licenceNo', phone: 'phone' }} />
        </Card>
      </FormScreen>
    </form.AppForm>
  );
}
