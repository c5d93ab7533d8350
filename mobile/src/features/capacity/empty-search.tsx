import { SEARCH_RADIUS_KM } from '@fleetbook/domain/capacity/capacity.schemas';
import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { getErrorMessage } from '../../sync/describe-error';
import { useOfflineReason } from '../../sync/use-is-offline';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useFormatter } from '../../ui/format/use-formatter';
import { Column } from '../../ui/layout';
import { Section } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';
import { useToast } from '../../ui/toast';
import { useDeliveryMutation } from '../deliveries/deliveries.queries';
import { setCapacityAlert } from './capacity.api';
import { HintList } from './hint-list';

export function EmptySearch({ delivery }: { delivery: Delivery }): ReactElement {
  const formatter = useFormatter();
  const { pickup } = delivery;
  const area = `${formatter.formatDistance(SEARCH_RADIUS_KM, 0)} of ${pickup.city}`;
  const day = formatter.formatDay(pickup.windowStart, pickup.timeZone);

  return (
    <Column>
      <EmptyState
        isCompact
        illustration="search"
        title="No trucks available"
        text={`No truck that fits is free within ${area} on ${day}.`}
      />
      {delivery.status === 'draft' && (
        <>
          <HintList draft={delivery} />
          <CapacityAlertSwitch draft={delivery} />
          <Button
            label="Edit delivery"
            variant="text"
            onPress={() => router.push(`/deliveries/${delivery.id}/edit`)}
          />
        </>
      )}
    </Column>
  );
}

function CapacityAlertSwitch({ draft }: { draft: Delivery }): ReactElement {
  const toast = useToast();
  const offlineReason = useOfflineReason('change this');
  const mutation = useDeliveryMutation((client, isOn: boolean) => setCapacityAlert(client, draft.id, isOn));
  const isOn = mutation.isPending ? mutation.variables : draft.hasCapacityAlert;
  const subtitle = isOn ? 'On. You will be notified once' : 'You get one notification';

  return (
    <Section>
      <SwitchRow
        icon={Bell}
        title="Tell me when a truck is available"
        subtitle={offlineReason ?? subtitle}
        subtitleTone={isOn && offlineReason === undefined ? 'success' : 'secondary'}
        isOn={isOn}
        isDisabled={offlineReason !== undefined || mutation.isPending}
        onChange={(value) =>
          mutation.mutate(value, { onError: (error) => toast.showError(getErrorMessage(error)) })
        }
      />
    </Section>
  );
}
