import { type Resource, resourceSchema } from '@fleetbook/domain/events/events.schemas';
import type { QueryClient } from '@tanstack/react-query';

import { coalesceCalls } from './coalesce-calls';
import type { Session } from './session';

/** Refetches the open queries of the resources and marks the others stale. Never rejects. */
export type RefetchResources = (resources: readonly Resource[]) => Promise<void>;

/** A truck's schedule is computed from its slots and jobs. */
const DERIVED_RESOURCES: Partial<Record<Resource, Resource>> = { slots: 'trucks', deliveries: 'trucks' };

export function createResourceRefetch(queryClient: QueryClient, session: Session): RefetchResources {
  async function refetchResource(resource: Resource): Promise<void> {
    if (resource === 'profile') return session.refreshProfile();
    // Invalidation does not restart a query's first fetch, whose response may predate the change.
    await queryClient.cancelQueries({ queryKey: [resource], type: 'active' });
    await queryClient.invalidateQueries({ queryKey: [resource] });
  }

  const refetchByResource = new Map(
    resourceSchema.options.map((resource) => [resource, coalesceCalls(() => refetchResource(resource))]),
  );

  return async (resources) => {
    const derivedResources = resources.flatMap((resource) => DERIVED_RESOURCES[resource] ?? []);
    const staleResources = [...new Set([...resources, ...derivedResources])];
    await Promise.allSettled(staleResources.map((resource) => refetchByResource.get(resource)?.()));
  };
}
