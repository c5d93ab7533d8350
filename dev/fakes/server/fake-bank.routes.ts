import { requireFound } from '@fleetbook/domain/common/errors';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { FakePaymentGateway } from './fake-payment-gateway';

const querySchema = z.object({ answer: z.enum(['approve', 'reject']).optional() });

function renderPage(content: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test bank</title>
<style>
  body { margin: 0; padding: 64px 24px; font: 16px/1.4 system-ui; color: #0d1321; text-align: center }
  h1 { margin: 8px 0; font-size: 36px }
  p { margin: 0 0 32px; color: #566074 }
  a { display: block; margin-top: 12px; padding: 16px; border-radius: 14px; font-weight: 600;
      color: inherit; background: #edeff3; text-decoration: none }
  a:first-of-type { color: #fff; background: #0b7445 }
</style>
<main><b>Test bank</b>${content}</main>`;
}

/** The 3-D Secure page of the fake gateway. */
export const fakeBankRoutes: FastifyPluginAsyncZod<{ gateway: FakePaymentGateway }> = async (
  app,
  { gateway },
) => {
  app.get(
    '/dev/bank/:processorId',
    {
      config: { access: 'public' },
      // Helmet's defaults would block the inline script, and cut the preview's link to its popup.
      helmet: false,
      schema: { hide: true, params: z.object({ processorId: z.string() }), querystring: querySchema },
    },
    ({ params: { processorId }, query: { answer } }, reply) => {
      const charge = requireFound(gateway.charges.get(processorId), 'charge', processorId);
      reply.type('text/html');
      if (answer === undefined) {
        return renderPage(`<h1>${charge.amount} ${charge.currency}</h1><p>${charge.description}. No money moves.</p>
          <a href="?answer=approve">Approve</a><a href="?answer=reject">Reject</a>`);
      }

      gateway.answerConfirmation(processorId, answer === 'approve');
      // The preview's popup closes. A phone's in-app browser follows the return URL.
      return renderPage(`<h1>Done</h1><a href="${charge.returnUrl}">Return to Fleetbook</a>
        <script>window.opener ? window.close() : document.querySelector('a').click()</script>`);
    },
  );
};
