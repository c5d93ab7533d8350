import { useStore } from '@tanstack/react-form';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { QueryFallback } from '../../../sync/components/query-fallback';
import { Avatar } from '../../../ui/avatar';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { IconBadge } from '../../../ui/icon';
import { RadioGroup, RadioRow } from '../../../ui/radio-row';
import { RowListSkeleton } from '../../../ui/skeleton';
import { DriverFields } from '../../fleet/drivers/driver-fields';
import type { DriverChoice } from './use-driver-choice';

interface DriverChoiceFieldsProps extends DriverChoice {
  label: string;
  newDriverLabel: string;
}

export function DriverChoiceFields({
  form,
  drivers,
  newDriverId,
  label,
  newDriverLabel,
}: DriverChoiceFieldsProps): ReactNode {
  const isNewDriver = useStore(form.store, (state) => state.values.driverId === newDriverId);
  const isOnlyOption = isNewDriver && drivers.data?.length === 0 && !drivers.hasNextPage;

  return (
    <Card>
      <form.AppField name="driverId">
        {(field) =>
          !isOnlyOption && (
            <field.CustomField label={label}>
              <RadioGroup label={label}>
                {drivers.data
                  ?.filter((driver) => driver.id !== newDriverId)
                  .map(({ id, name, phone }) => (
                    <RadioRow
                      key={id}
                      leading={<Avatar name={name} />}
                      title={name}
                      subtitle={phone}
                      isSelected={field.state.value === id}
                      onSelect={() => field.handleChange(id)}
                    />
                  ))}
                {drivers.data && (
                  <RadioRow
                    leading={<IconBadge icon={Plus} />}
                    title={newDriverLabel}
                    isSelected={isNewDriver}
                    onSelect={() => field.handleChange(newDriverId)}
                  />
                )}
              </RadioGroup>
            </field.CustomField>
          )
        }
      </form.AppField>
      {!drivers.data && (
        <QueryFallback
          query={drivers}
          subject="your drivers"
          skeleton={<RowListSkeleton count={2} />}
          isCompact
        />
      )}
      {drivers.hasNextPage && (
        <Button
          label="Show more drivers"
          variant="text"
          isLoading={drivers.isFetchingNextPage}
          onPress={() => void drivers.fetchNextPage()}
        />
      )}
      {isNewDriver && <DriverFields form={form} fields="newDriver" />}
    </Card>
  );
}
