import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { calculateLinkExpiry, LINK_HOURS_AFTER_DELIVERY } from '@fleetbook/domain/tracking-links/link-expiry';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { ErrorNotice } from '../../sync/components/error-notice';
import { QueryFallback } from '../../sync/components/query-fallback';
import { useConfirmedWrite } from '../../sync/use-confirmed-write';
import { useOfflineReason } from '../../sync/use-is-offline';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { CopyAndShareButtons } from '../../ui/copy-and-share-buttons';
import { useFormatter } from '../../ui/format/use-formatter';
import { IconText } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { Sheet } from '../../ui/screen/sheet';
import { RowListSkeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { formatRoute } from '../deliveries/delivery-labels';
import { createTrackingLink, revokeTrackingLink } from './tracking-links.api';
import { useTrackingLink, useTrackingLinkMutation } from './tracking-links.queries';

interface TrackingLinkSheetProps {
  delivery: Delivery;
  onClose: () => void;
}

/** It is open while it is mounted. */
export function TrackingLinkSheet({ delivery, onClose }: TrackingLinkSheetProps): ReactElement {
  const link = useTrackingLink(delivery.id);
  const url = link.data?.url;

  function renderFooter(): ReactElement | undefined {
    if (url === undefined) return undefined;
    if (url === null) return <CreateLinkButton deliveryId={delivery.id} />;
    return <LinkButtons delivery={delivery} url={url} onClose={onClose} />;
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Share tracking"
      subtitle={`${delivery.reference} · ${formatRoute(delivery)}`}
      footer={renderFooter()}
    >
      {url === undefined ? (
        <QueryFallback query={link} subject="the link" skeleton={<RowListSkeleton count={3} />} isCompact />
      ) : (
        <LinkDetails delivery={delivery} url={url} />
      )}
    </Sheet>
  );
}

function LinkDetails({ delivery, url }: { delivery: Delivery; url: string | null }): ReactElement {
  const formatter = useFormatter();
  const expiry = calculateLinkExpiry(delivery);
  const expiryText = expiry
    ? formatter.formatDayTime(expiry)
    : `${LINK_HOURS_AFTER_DELIVERY} hours after delivery`;

  return (
    <>
      {url === null ? (
        <Text>Let the recipient follow this delivery in a browser, with no app or account.</Text>
      ) : (
        <Card variant="muted">
          <Column gap="sm" align="flex-start">
            <Pill label="Link active" tone="success" />
          </Column>
          <Text variant="label" numberOfLines={1} ellipsizeMode="middle" selectable>
            {url}
          </Text>
        </Card>
      )}
      <Column>
        <IconText
          icon={Eye}
          text="Anyone with the link sees the status, the estimated arrival and the nearest town."
        />
        <IconText icon={ShieldCheck} text="It shows no prices, cargo, phone numbers or exact position." />
        <IconText icon={Clock} text={`It works until ${expiryText}, unless you stop it sooner.`} />
      </Column>
    </>
  );
}

function CreateLinkButton({ deliveryId }: { deliveryId: string }): ReactElement {
  const createLink = useTrackingLinkMutation(createTrackingLink);
  return (
    <>
      <ErrorNotice error={createLink.error} />
      <Button
        label="Create link"
        isLoading={createLink.isPending}
        disabledReason={useOfflineReason('create a link')}
        onPress={() => createLink.mutate(deliveryId)}
      />
    </>
  );
}

function LinkButtons({ delivery, url, onClose }: TrackingLinkSheetProps & { url: string }): ReactElement {
  const toast = useToast();
  const revokeLink = useTrackingLinkMutation(revokeTrackingLink);
  const confirmRevocation = useConfirmedWrite(
    revokeLink,
    {
      title: 'Stop sharing?',
      message: 'The link stops working at once for everyone who has it. You can create a new one.',
      confirmLabel: 'Stop sharing',
      isDestructive: true,
    },
    () => {
      onClose();
      toast.showSuccess('Sharing stopped');
    },
  );

  return (
    <>
      <CopyAndShareButtons
        copyText={url}
        copyAnnouncement="Link copied"
        shareText={`Follow your delivery from ${delivery.shipperName}, ${formatRoute(delivery)}: ${url}`}
        shareLabel="Share link"
      />
      <Button
        label="Stop sharing"
        variant="dangerText"
        size="medium"
        isLoading={revokeLink.isPending}
        disabledReason={useOfflineReason('stop sharing')}
        onPress={() => void confirmRevocation(delivery.id)}
      />
    </>
  );
}
