import { type Truck, type TruckInput, truckInputSchema } from '@fleetbook/domain/fleet/trucks.schemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryScreen } from '../../../sync/components/query-screen';
import { describeError, type ErrorDescription } from '../../../sync/describe-error';
import { hasErrorCode } from '../../../sync/error-checks';
import { useClientId } from '../../../sync/use-client-id';
import { useOfflineReason } from '../../../sync/use-is-offline';
import { Card } from '../../../ui/card';
import { useAppForm } from '../../../ui/form/use-app-form';
import { toNumber } from '../../../ui/format/parse-number';
import { navigateBack } from '../../../ui/screen/back-button';
import { FormScreen } from '../../../ui/screen/form-screen';
import { useToast } from '../../../ui/toast';
import { useCreateTruck, useUpdateTruck } from '../fleet.mutations';
import { useTruck } from '../fleet.queries';
import { TRUCK_TYPE_OPTIONS } from '../truck-type-labels';

export function NewTruckScreen(): ReactNode {
  const { id } = useClientId();
  const createTruck = useCreateTruck();
  return <TruckForm onSave={(input) => createTruck.mutateAsync({ ...input, id })} />;
}

export function EditTruckScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const updateTruck = useUpdateTruck(id);
  return (
    <QueryScreen query={useTruck(id)} title="Edit truck" subject="this truck">
      {(truck) => <TruckForm truck={truck} onSave={updateTruck.mutateAsync} />}
    </QueryScreen>
  );
}

function TruckForm({
  truck,
  onSave,
}: {
  truck?: Truck;
  onSave: (input: TruckInput) => Promise<Truck>;
}): ReactNode {
  const toast = useToast();
  const offlineReason = useOfflineReason('save this truck');
  const form = useAppForm({
    defaultValues: {
      plate: truck?.plate ?? '',
      type: truck?.type ?? 'rigid',
      payloadKg: truck?.payloadKg.toString() ?? '',
      palletCapacity: truck?.palletCapacity?.toString() ?? '',
    },
    schema: truckInputSchema,
    toInput: (values) => ({
      ...values,
      payloadKg: toNumber(values.payloadKg),
      palletCapacity: toNumber(values.palletCapacity) ?? null,
    }),
    describeError: describeSaveError,
    onSubmit: async (input) => {
      const { plate } = await onSave(input);
      toast.showSuccess(`${plate} ${truck ? 'saved' : 'added'}`);
      navigateBack();
    },
  });

  return (
    <form.AppForm>
      <form.DiscardWarning />
      <FormScreen
        title={truck ? 'Edit truck' : 'New truck'}
        footer={<form.SubmitButton label="Save truck" disabledReason={offlineReason} />}
      >
        <Card>
          <form.AppField name="plate">
            {(field) => (
              <field.TextField label="Number plate" autoCapitalize="characters" autoCorrect={false} />
            )}
          </form.AppField>
          <form.AppField name="type">
            {(field) => <field.ChipsField label="Type" options={TRUCK_TYPE_OPTIONS} />}
          </form.AppField>
          <form.AppField name="payloadKg">
            {(field) => (
              <field.NumberField
                label="Payload"
                kind="integer"
                suffix="kg"
                hint="The heaviest load that shippers can book"
              />
            )}
          </form.AppField>
          <form.AppField name="palletCapacity">
            {(field) => (
              <field.NumberField
                label="Pallet capacity"
                kind="integer"
                placeholder="Optional"
                hint="The most pallets that shippers can book"
              />
            )}
          </form.AppField>
        </Card>
      </FormScreen>
    </form.AppForm>
  );
}

function describeSaveError(error: unknown): ErrorDescription {
  if (!hasErrorCode(error, 'has-unfinished-job')) return describeError(error);
  return {
    title: `The truck would no longer fit ${error.details?.reference ?? 'its job'}`,
    message:
      'Keep its type and enough payload and pallet capacity until that job is delivered, or give the job to another truck.',
  };
}
