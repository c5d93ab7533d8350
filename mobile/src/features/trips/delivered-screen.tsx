import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useFormatter } from '../../ui/format/use-formatter';
import { Icon } from '../../ui/icon';
import { KeyValueRow } from '../../ui/key-value-row';
import { Column } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { ScrollContent } from '../../ui/screen/scroll-content';
import { StackScreen } from '../../ui/screen/stack-screen';
import { Heading, Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import { formatLoad, formatRoute } from '../deliveries/delivery-labels';
import { getDeliveredAt, type Job } from './job';
import { returnToToday } from './job-screen';
import { RefusalNotice, useOutboxBanner } from './outbox-banner';
import { useOutboxState } from './use-trip-recorder';

export function DeliveredScreen({ job }: { job: Job }): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const banner = useOutboxBanner();
  const isSent = !useOutboxState().groups.some(({ entry }) => entry.deliveryId === job.id);
  const proof = job.unsentStatus?.proof ?? job.proof;
  const attachments = [
    proof?.photoIds?.length && formatter.formatCount(proof.photoIds.length, 'photo'),
    proof?.signature && 'Signature',
    proof?.note && 'Note',
  ];
  useAnnouncement('Delivered');

  return (
    <StackScreen
      title={job.reference}
      banner={banner}
      footer={<Button label="Back to today’s jobs" onPress={returnToToday} />}
    >
      <ScrollContent>
        <RefusalNotice deliveryId={job.id} />
        <Column align="center" gap="sm" style={styles.summary}>
          <View style={styles.badge}>
            <Icon icon={Check} tone="success" size={48} strokeWidth={2.5} />
          </View>
          <Heading variant="title" align="center">
            Delivered
          </Heading>
          <Text tone="secondary" align="center">
            {`${formatRoute(job)} · ${formatter.formatShortDayTime(getDeliveredAt(job))}`}
          </Text>
          <Pill label={isSent ? 'Proof sent' : 'Saved on this phone'} tone={isSent ? 'success' : 'warning'} />
        </Column>
        <Card>
          <KeyValueRow label="Load" value={formatLoad(job, formatter)} />
          <KeyValueRow label="Customer" value={job.shipperName} />
          {proof && <KeyValueRow label="Received by" value={proof.recipient} />}
          {proof && <KeyValueRow label="Proof" value={attachments.filter(Boolean).join(' · ')} />}
        </Card>
        <Text variant="caption" tone="secondary" align="center">
          {isSent
            ? 'Location sharing has stopped.'
            : 'Location sharing has stopped. The proof is sent by itself once you have a signal, and soonest with Fleetbook open.'}
        </Text>
      </ScrollContent>
    </StackScreen>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  summary: { paddingVertical: spacing.xxl },
  badge: {
    marginBottom: spacing.sm,
    padding: spacing.xxl,
    borderRadius: radii.full,
    backgroundColor: colors.successTint,
  },
}));
