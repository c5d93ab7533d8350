import { cardAccountSchema, onboardingLinkSchema } from '@fleetbook/domain/payments/payments.schemas';
import { ONBOARDING_RETURN_URL } from '@fleetbook/domain/payments/return-urls';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getRequestContext } from '../../http/access';
import { createOnboardingLink, getCardAccount, ONBOARDING_RETURN_PATH } from './card-account.service';

export const cardAccountRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get('/v1/card-account', { schema: { response: { 200: cardAccountSchema } } }, (request) =>
    getCardAccount(getRequestContext(request)),
  );

  app.post(
    '/v1/card-account/onboarding-links',
    { schema: { response: { 200: onboardingLinkSchema } } },
    (request) => createOnboardingLink(getRequestContext(request)),
  );

  // Stripe's onboarding returns only to an HTTPS address, so this one leads back to the app.
  app.get(
    ONBOARDING_RETURN_PATH,
    { config: { access: 'public' }, schema: { hide: true } },
    (_request, reply) => reply.redirect(ONBOARDING_RETURN_URL),
  );
};
