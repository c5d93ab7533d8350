import type { Member } from '@fleetbook/domain/companies/companies.schemas';

import type { Audience } from './publish';

export interface SubscriberIndex<Subscriber> {
  add: (subscriber: Subscriber, userId: string, member: Member) => void;
  remove: (subscriber: Subscriber) => void;
  findByUser: (userId: string) => Set<Subscriber>;
  findByAudience: (audience: Audience) => Set<Subscriber>;
}

/** Finds the recipients of an event without visiting the other subscribers. */
export function createSubscriberIndex<Subscriber>(): SubscriberIndex<Subscriber> {
  const subscribersByKey = new Map<string, Set<Subscriber>>();
  const keysBySubscriber = new Map<Subscriber, string[]>();

  function findByKeys(keys: string[]): Set<Subscriber> {
    return new Set(keys.flatMap((key) => [...(subscribersByKey.get(key) ?? [])]));
  }

  return {
    add(subscriber, userId, member) {
      const keys = [`user:${userId}`];
      if (member.role !== 'driver') keys.push(`company:${member.companyId}`);
      if (member.driverId !== null) keys.push(`driver:${member.driverId}`);

      keysBySubscriber.set(subscriber, keys);
      for (const key of keys)
        subscribersByKey.set(key, (subscribersByKey.get(key) ?? new Set()).add(subscriber));
    },
    remove(subscriber) {
      for (const key of keysBySubscriber.get(subscriber) ?? []) {
        const subscribers = subscribersByKey.get(key);
        subscribers?.delete(subscriber);
        if (subscribers?.size === 0) subscribersByKey.delete(key);
      }
      keysBySubscriber.delete(subscriber);
    },
    findByUser: (userId) => findByKeys([`user:${userId}`]),
    findByAudience: ({ companyIds, driverIds = [] }) =>
      findByKeys([...companyIds.map((id) => `company:${id}`), ...driverIds.map((id) => `driver:${id}`)]),
  };
}
