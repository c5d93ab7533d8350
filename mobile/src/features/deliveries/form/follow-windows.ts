import type { AppForm } from '../../../ui/form/use-app-form';
import type { StopKind } from '../delivery-labels';
import type { DeliveryValues } from './delivery-values';
import { suggestDropoffStart, suggestWindowEnd } from './suggested-windows';

export interface WindowFollower {
  followPlace: () => void;
  followStart: (kind: StopKind) => void;
}

/**
 * Moves the later times along when a place or an earlier time changes. A time that the user has chosen or
 * saved stays, unless the change has left it before the time that it must follow.
 */
export function createWindowFollower(form: AppForm<DeliveryValues>, isNew: boolean): WindowFollower {
  function suggestTime(name: `${StopKind}.window${'Start' | 'End'}`, time: string, earlierTime = ''): void {
    const isChosen = !isNew || form.getFieldMeta(name)?.isDirty === true;
    if (!isChosen || form.getFieldValue(name) <= earlierTime) {
      form.setFieldValue(name, time, { dontUpdateMeta: true });
    }
  }

  function suggestDropoff(earlierTime?: string): void {
    const { pickup, dropoff, truckType } = form.state.values;
    const haul = { pickup: pickup.place, dropoff: dropoff.place, truckType };
    suggestTime('dropoff.windowStart', suggestDropoffStart(pickup.windowStart, haul), earlierTime);
  }

  return {
    followPlace: () => suggestDropoff(),
    followStart: (kind) => {
      const { windowStart } = form.state.values[kind];
      suggestTime(`${kind}.windowEnd`, suggestWindowEnd(windowStart), windowStart);
      if (kind === 'pickup') suggestDropoff(windowStart);
    },
  };
}
