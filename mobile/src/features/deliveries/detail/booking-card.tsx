import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { isInGroup } from '@fleetbook/domain/deliveries/delivery-status';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCompany, useMember } from '../../../sync/use-session';
import { Avatar } from '../../../ui/avatar';
import { Card } from '../../../ui/card';
import { useFormatter } from '../../../ui/format/use-formatter';
import { IconButton } from '../../../ui/icon-button';
import { Column, Row, SplitRow } from '../../../ui/layout';
import { Plate } from '../../../ui/plate';
import { Text, useIsTextLarge } from '../../../ui/text';
import { useCallPhone } from '../../../ui/use-call-phone';
import { TRUCK_TYPE_LABELS } from '../../fleet/truck-type-labels';

/** The driver and truck. Until there is a driver, the other company takes the driver's position. */
export function BookingCard({ delivery }: { delivery: Delivery }): ReactElement | null {
  const formatter = useFormatter();
  const callPhone = useCallPhone();
  const isTextLarge = useIsTextLarge();
  const isCarrier = useCompany().type === 'carrier';
  const { driverId: ownDriverId } = useMember();
  if (delivery.booking === null) return null;

  const { driver, truck, carrierName, quote } = delivery.booking;
  const isActive = isInGroup(delivery.status, 'active');
  const name = driver?.name ?? (isCarrier ? delivery.shipperName : carrierName);

  return (
    <Card variant="muted">
      <Row gap="md">
        {!isTextLarge && <Avatar name={name} variant="surface" />}
        <SplitRow fill>
          <Column gap="none" style={styles.names}>
            <Text variant="bodyStrong">{name}</Text>
            <Row wrap gap="xs">
              <Text variant="caption" tone="secondary" numberOfLines={2} style={styles.company}>
                {driver && !isCarrier ? carrierName : TRUCK_TYPE_LABELS[truck.type]}
              </Text>
              <Plate plate={truck.plate} />
            </Row>
          </Column>
          {!driver && !isCarrier && isActive && quote && (
            <Text variant="bodyStrong" tabular>
              {formatter.formatMoney(quote.counterPrice ?? quote.price, quote.currency)}
            </Text>
          )}
        </SplitRow>
        {driver && driver.phone !== '' && driver.id !== ownDriverId && (
          <IconButton
            icon={Phone}
            label={`Call ${driver.name}`}
            onPress={() => void callPhone(driver.phone)}
          />
        )}
      </Row>
      {driver?.hasApp === false && isActive && (
        <Text variant="caption" tone="secondary">
          {`No live location: this driver has no app, so ${isCarrier ? 'you record' : 'the carrier records'} each status.`}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  company: { maxWidth: '100%' },
});
