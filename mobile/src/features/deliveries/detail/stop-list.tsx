import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { Stop } from '@fleetbook/domain/deliveries/stops.schemas';
import Phone from 'lucide-react-native/icons/phone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ComponentProps, ReactElement } from 'react';

import { useFormatter } from '../../../ui/format/use-formatter';
import { IconText } from '../../../ui/icon';
import { IconButton } from '../../../ui/icon-button';
import { Column, Row } from '../../../ui/layout';
import { RouteStops } from '../../../ui/route-stops';
import { spacing } from '../../../ui/tokens';
import { useCallPhone } from '../../../ui/use-call-phone';
import { formatStopWindow, formatTown, getStreetLine } from '../delivery-labels';
import { DetailSection } from './detail-section';

export function StopList({ delivery }: { delivery: Delivery }): ReactElement {
  const formatter = useFormatter();

  function describeStop(stop: Stop): ComponentProps<typeof RouteStops>['pickup'] {
    return {
      title: formatTown(stop),
      subtitle: getStreetLine(stop),
      trailing: formatStopWindow(stop, formatter),
      content: <StopContact stop={stop} />,
    };
  }

  return (
    <DetailSection title="Stops">
      <RouteStops pickup={describeStop(delivery.pickup)} dropoff={describeStop(delivery.dropoff)} />
    </DetailSection>
  );
}

function StopContact({ stop }: { stop: Stop }): ReactElement | null {
  const callPhone = useCallPhone();
  const { contactName, contactPhone, notes } = stop;
  const contact = [contactName, contactPhone].filter(Boolean).join(' · ');
  if (contact === '' && notes === null) return null;

  return (
    <Row align="flex-start" style={{ paddingTop: spacing.sm }}>
      <Column gap="xs" fill>
        {contact !== '' && <IconText icon={UserRound} text={contact} />}
        {notes !== null && <IconText icon={StickyNote} text={notes} />}
      </Column>
      {contactPhone !== null && (
        <IconButton
          icon={Phone}
          variant="muted"
          label={`Call ${contactName ?? `the site in ${stop.city}`}`}
          onPress={() => void callPhone(contactPhone)}
        />
      )}
    </Row>
  );
}
