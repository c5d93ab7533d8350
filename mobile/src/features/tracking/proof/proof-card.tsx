import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { ProofEntry } from '@fleetbook/domain/tracking/tracking.schemas';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../../ui/card';
import { useFormatter } from '../../../ui/format/use-formatter';
import { IconBadge } from '../../../ui/icon';
import { Divider, Row } from '../../../ui/layout';
import { RowContent } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { createStyles } from '../../../ui/theme';
import { PhotoGrid } from './photo-grid';
import { SignatureDrawing } from './signature-drawing';

interface ProofCardProps {
  delivery: Pick<Delivery, 'id' | 'proof' | 'dropoff'>;
  /** Use `muted` on a sheet. */
  variant?: 'surface' | 'muted';
}

/** Renders nothing before the delivery has a proof. */
export function ProofCard({ delivery, variant }: ProofCardProps): ReactElement | null {
  const { proof } = delivery;
  if (proof === null) return null;

  return (
    <Card variant={variant}>
      <ProofDetails title="Proof of delivery" delivery={delivery} entry={proof} />
      {proof.driverEntry && (
        <>
          <Divider />
          <ProofDetails title="Driver’s own proof" delivery={delivery} entry={proof.driverEntry} />
        </>
      )}
    </Card>
  );
}

interface ProofDetailsProps extends Pick<ProofCardProps, 'delivery'> {
  title: string;
  entry: ProofEntry;
}

function ProofDetails({ title, delivery, entry }: ProofDetailsProps): ReactElement {
  const time = useFormatter().formatDayTime(entry.at, delivery.dropoff.timeZone);
  return (
    <>
      <Row gap="md">
        <RowContent
          leading={<IconBadge icon={PackageCheck} tone="success" />}
          title={title}
          subtitle={`Received by ${entry.recipient}`}
        >
          <Text variant="caption" tone="secondary">
            {time}
          </Text>
        </RowContent>
      </Row>
      {entry.note !== null && <Text>{entry.note}</Text>}
      {entry.photoIds.length > 0 && <PhotoGrid deliveryId={delivery.id} photoIds={entry.photoIds} />}
      {entry.signature !== null && <Signature path={entry.signature} recipient={entry.recipient} />}
    </>
  );
}

function Signature({ path, recipient }: { path: string; recipient: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`Signature of ${recipient}`} style={styles.signature}>
      <SignatureDrawing path={path} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  signature: {
    height: 104,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
