import { deliverySchema } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { z } from 'zod';

import type { KeyValueStorage } from '../../ports/storage';
import { createStoredValue } from '../stored-value';

const MAX_ACKNOWLEDGEMENT_COUNT = 20;

const acknowledgementSchema = deliverySchema.pick({ id: true, status: true, updatedAt: true });
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;

export interface Acknowledgements {
  read: () => Promise<Acknowledgement[]>;
  add: (delivery: Acknowledgement) => Promise<void>;
}

/**
 * The server's latest answer to a status change, per job. The location task cannot update the query cache,
 * so without this a job would show its previous status from the deletion of its entry until the next refetch.
 */
export function createAcknowledgements(storage: KeyValueStorage): Acknowledgements {
  const stored = createStoredValue(storage, 'acknowledged-statuses', z.array(acknowledgementSchema));
  const read = async (): Promise<Acknowledgement[]> => (await stored.read()) ?? [];

  return {
    read,
    async add({ id, status, updatedAt }) {
      const otherJobs = (await read()).filter((acknowledgement) => acknowledgement.id !== id);
      await stored.write([{ id, status, updatedAt }, ...otherJobs].slice(0, MAX_ACKNOWLEDGEMENT_COUNT));
    },
  };
}
