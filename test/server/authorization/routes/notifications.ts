import { DEFAULT_NOTIFICATION_PREFERENCES } from '@fleetbook/domain/notifications/notifications.schemas';

import { ALL_MEMBERS, ALL_USERS, EVERYONE } from '../actors';
import type { RouteTable } from '../route-table';

export const ROUTES: RouteTable = {
  'GET /v1/me/notification-preferences': { allowed: ALL_MEMBERS },
  'PUT /v1/me/notification-preferences': {
    allowed: ALL_MEMBERS,
    createRequest: () => ({ body: DEFAULT_NOTIFICATION_PREFERENCES }),
  },
  'PUT /v1/me/push-token': {
    allowed: ALL_USERS,
    createRequest: () => ({ body: { token: 'ExponentPushToken[phone]' } }),
  },
  'GET /open': { allowed: EVERYONE, status: 302, createRequest: () => ({ query: { path: '/account' } }) },
};
