import { createPageSchema, emptyResponseSchema, type Page } from '@fleetbook/domain/common/common.schemas';
import {
  type Slot,
  type SlotInput,
  type SlotListQuery,
  slotSchema,
  type SlotUpdate,
} from '@fleetbook/domain/fleet/slots.schemas';

import type { ApiClient } from '../../sync/api-client';

export function listSlots(client: ApiClient, query: Partial<SlotListQuery> = {}): Promise<Page<Slot>> {
  return client.send({
    method: 'GET',
    path: '/v1/slots',
    query,
    responseSchema: createPageSchema(slotSchema),
  });
}

export function getSlot(client: ApiClient, slotId: string): Promise<Slot> {
  return client.send({ method: 'GET', path: `/v1/slots/${slotId}`, responseSchema: slotSchema });
}

export function createSlot(client: ApiClient, input: SlotInput): Promise<Slot> {
  return client.send({ method: 'POST', path: '/v1/slots', body: input, responseSchema: slotSchema });
}

export function updateSlot(client: ApiClient, slotId: string, update: SlotUpdate): Promise<Slot> {
  return client.send({
    method: 'PATCH',
    path: `/v1/slots/${slotId}`,
    body: update,
    responseSchema: slotSchema,
  });
}

export function deleteSlot(client: ApiClient, slotId: string): Promise<object> {
  return client.send({ method: 'DELETE', path: `/v1/slots/${slotId}`, responseSchema: emptyResponseSchema });
}
