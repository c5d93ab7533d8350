import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { type ReactNode, useState } from 'react';

import { AssignmentSheet } from './assignment/assignment-sheet';
import { CloseTripSheet } from './close-trip-sheet';
import { DeclineSheet } from './decline-sheet';
import { HandBackSheet } from './hand-back-sheet';

const SHEET_BY_KIND = {
  assignment: AssignmentSheet,
  decline: DeclineSheet,
  handBack: HandBackSheet,
  closeTrip: CloseTripSheet,
};

type SheetKind = keyof typeof SHEET_BY_KIND;
export type OpenSheet = (kind: SheetKind, delivery: Delivery) => void;

/**
 * The carrier's sheets for one screen. A sheet keeps the delivery as it was opened, so a live update neither
 * closes it nor changes what its button does; the server refuses an action that no longer applies.
 */
export function useBookingSheet(onDeclined?: () => void): { sheet: ReactNode; openSheet: OpenSheet } {
  const [opened, setOpened] = useState<{ kind: SheetKind; delivery: Delivery }>();
  const openSheet: OpenSheet = (kind, delivery) => setOpened({ kind, delivery });
  if (!opened?.delivery.booking) return { sheet: null, openSheet };

  const BookingSheet = SHEET_BY_KIND[opened.kind];
  const sheet = (
    <BookingSheet
      delivery={opened.delivery}
      booking={opened.delivery.booking}
      onClose={() => setOpened(undefined)}
      onDeclined={() => {
        setOpened(undefined);
        onDeclined?.();
      }}
    />
  );
  return { sheet, openSheet };
}
