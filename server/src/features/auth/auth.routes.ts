import {
  sessionInputSchema,
  sessionSchema,
  signInCodeInputSchema,
} from '@fleetbook/domain/auth/auth.schemas';
import { emptyResponseSchema } from '@fleetbook/domain/common/common.schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getSessionContext } from '../../http/access';
import { signOut, signOutEverywhere } from './sessions.service';
import { sendSignInCode, signIn } from './sign-in.service';

export const authRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/v1/sign-in-codes',
    {
      config: { access: 'public' },
      schema: { body: signInCodeInputSchema, response: { 200: emptyResponseSchema } },
    },
    async (request) => {
      await sendSignInCode(app.context, request.body, request.ip);
      return {};
    },
  );

  app.post(
    '/v1/sessions',
    { config: { access: 'public' }, schema: { body: sessionInputSchema, response: { 200: sessionSchema } } },
    (request) => signIn(app.context, request.body, request.ip),
  );

  app.delete(
    '/v1/sessions',
    { config: { access: 'session' }, schema: { response: { 200: emptyResponseSchema } } },
    async (request) => {
      await signOutEverywhere(getSessionContext(request));
      return {};
    },
  );

  app.delete(
    '/v1/sessions/current',
    { config: { access: 'session' }, schema: { response: { 200: emptyResponseSchema } } },
    async (request) => {
      await signOut(getSessionContext(request));
      return {};
    },
  );
};
