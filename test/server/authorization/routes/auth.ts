import { FIXED_SIGN_IN_CODE } from '../../../../dev/fakes/server/fixed-code-generator';
import { ALL_USERS, EVERYONE } from '../actors';
import type { RouteTable } from '../route-table';
import { sendRequest } from '../send-request';

export const ROUTES: RouteTable = {
  'POST /v1/sign-in-codes': {
    allowed: EVERYONE,
    createRequest: () => ({ body: { email: 'ewa@example.com' } }),
  },
  'POST /v1/sessions': {
    allowed: EVERYONE,
    createRequest: async ({ server }) => {
      const email = 'jan@example.com';
      await sendRequest(server, {}, 'POST /v1/sign-in-codes', { body: { email } });
      return { body: { email, code: FIXED_SIGN_IN_CODE } };
    },
  },
  'DELETE /v1/sessions': { allowed: ALL_USERS, changesCaller: true },
  'DELETE /v1/sessions/current': { allowed: ALL_USERS, changesCaller: true },
};
