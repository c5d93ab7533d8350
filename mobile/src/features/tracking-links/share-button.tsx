import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { hasLinkEnded } from '@fleetbook/domain/tracking-links/link-expiry';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';

import { useCompany } from '../../sync/use-session';
import { IconButton } from '../../ui/icon-button';
import { TrackingLinkSheet } from './tracking-link-sheet';

/** A delivery that has returned to draft keeps the button, so that its link can still be ended. */
export function ShareButton({ delivery, now }: { delivery: Delivery; now: Date }): ReactElement | null {
  const isShipper = useCompany().type === 'shipper';
  const [isOpen, setIsOpen] = useState(false);
  const wasRequested = delivery.timeline.length > 0;
  if (!isShipper || !wasRequested || hasLinkEnded(delivery, now)) return null;

  return (
    <>
      <IconButton icon={Share} label="Share tracking" variant="floating" onPress={() => setIsOpen(true)} />
      {isOpen && <TrackingLinkSheet delivery={delivery} onClose={() => setIsOpen(false)} />}
    </>
  );
}
