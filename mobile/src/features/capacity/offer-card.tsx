import type { Offer } from '@fleetbook/domain/capacity/capacity.schemas';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useFormatter } from '../../ui/format/use-formatter';
import { Icon, IconText } from '../../ui/icon';
import { Column, Row, SplitRow } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { formatCarrierRecord } from '../carriers/carrier-labels';
import { formatTruckCapacity } from '../fleet/fleet-labels';
import { WaitingRateText } from '../waiting/waiting-rate';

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
    offer.distanceToPickupKm === 0 ? 'under 1 km' : formatter.formatDistance(offer.distanceToPickupKm, 0);
  const approach = offer.isReturnLoad
    ? `Unloads ${distance} from pickup`
    : `${offer.baseName}, ${distance} away`;

  return (
    <Card>
      {(highlight !== undefined || offer.isReturnLoad || offer.isAlreadyRequested) && (
        <Row wrap>
          {highlight !== undefined && <Pill label={highlight} tone="success" />}
          {offer.isReturnLoad && <Pill label="Return load" tone="accent" />}
          {offer.isAlreadyRequested && <Pill label="Already requested for this time" tone="warning" />}
        </Row>
      )}
      <SplitRow>
        <CarrierLink offer={offer} />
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
        <Column gap="xs" style={styles.facts}>
          <IconText icon={Truck} text={formatTruckCapacity({ ...offer, type: offer.truckType }, formatter)} />
          <IconText icon={MapPin} text={approach} />
          <WaitingRateText terms={offer} />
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

function CarrierLink({ offer: { carrierId, carrierName, carrierRecord } }: { offer: Offer }): ReactElement {
  const formatter = useFormatter();
  return (
    <Touchable onPress={() => router.push(`/carriers/${carrierId}`)} style={styles.start}>
      <Row gap="md">
        <Avatar name={carrierName} />
        <Column fill gap="none">
          <Row gap="none">
            <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
              {carrierName}
            </Text>
            <Icon icon={ChevronRight} size={16} tone="secondary" />
          </Row>
          <Text variant="caption" tone="secondary">
            {formatCarrierRecord(carrierRecord, formatter)}
          </Text>
          {carrierRecord.handedBackCount > 0 && (
            <Text variant="caption" tone="warning">
              {`${formatter.formatCount(carrierRecord.handedBackCount, 'job')} handed back`}
            </Text>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  start: { flexGrow: 1, flexShrink: 1, minWidth: 150, maxWidth: '100%' },
  facts: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  name: { flexShrink: 1 },
  end: { marginLeft: 'auto' },
});
