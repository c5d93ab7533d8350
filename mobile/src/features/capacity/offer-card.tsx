import type { Offer } from '@fleetbook/domain/capacity/capacity.schemas';
import MapPin from 'lucide-react-native/icons/map-pin';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useFormatter } from '../../ui/format/use-formatter';
import { IconText } from '../../ui/icon';
import { Column, Row, SplitRow } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { Text } from '../../ui/text';
import { TRUCK_TYPE_LABELS } from '../fleet/truck-type-labels';

interface OfferCardProps {
  offer: Offer;
  /** Why this offer leads the list, such as "Lowest price". */
  highlight: string | undefined;
  isFirst: boolean;
  isBooking: boolean;
  isDisabled: boolean;
  onBook: () => void;
}

export function OfferCard({
  offer,
  highlight,
  isFirst,
  isBooking,
  isDisabled,
  onBook,
}: OfferCardProps): ReactElement {
  const formatter = useFormatter();
  const price = formatter.formatMoney(offer.price, offer.currency);
  const rate = formatter.formatRate(offer.ratePerKm, offer.currency);
  const distance =
    offer.distanceToPickupKm === 0 ? 'Under 1 km' : formatter.formatDistance(offer.distanceToPickupKm, 0);

  return (
    <Card>
      {(highlight !== undefined || offer.isAlreadyRequested) && (
        <Row wrap>
          {highlight !== undefined && <Pill label={highlight} tone="success" />}
          {offer.isAlreadyRequested && <Pill label="Already requested for this time" tone="warning" />}
        </Row>
      )}
      <SplitRow>
        <Row gap="md" style={styles.start}>
          <Avatar name={offer.carrierName} />
          <Column fill gap="none">
            <Text variant="bodyStrong">{offer.carrierName}</Text>
            <Text variant="caption" tone="secondary">
              From {offer.baseName}
            </Text>
          </Column>
        </Row>
        <Column gap="none" align="flex-end" style={styles.end}>
          <Text variant="heading" tabular>
            {price}
          </Text>
          <Text variant="caption" tone="secondary" tabular>
            {rate}
          </Text>
          {offer.isMinimumCharge && (
            <Text variant="caption" tone="secondary">
              Minimum charge
            </Text>
          )}
        </Column>
      </SplitRow>
      <SplitRow>
        <Column gap="xs" style={styles.start}>
          <IconText
            icon={Truck}
            text={`${TRUCK_TYPE_LABELS[offer.truckType]} · ${formatter.formatWeight(offer.payloadKg)}`}
          />
          <IconText icon={MapPin} text={`${distance} from pickup`} />
        </Column>
        <Column style={styles.end}>
          <Button
            label="Book"
            accessibilityLabel={`Book ${offer.carrierName} for ${price}`}
            size="small"
            variant={isFirst || isBooking ? 'primary' : 'secondary'}
            isLoading={isBooking}
            isDisabled={isDisabled && !isBooking}
            onPress={onBook}
          />
        </Column>
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  start: { flexGrow: 1, flexShrink: 1, minWidth: 150, maxWidth: '100%' },
  end: { marginLeft: 'auto' },
});
