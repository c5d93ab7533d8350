import { startHttpServer, startSmtpServer } from '../support/server/loopback-servers';
import { startLoopbackStripe } from '../support/server/loopback-stripe';

/** Loopback SMTP, push and Stripe servers. Set `modes[service]` to `working`, `hanging` or `failing`. */
export async function startOutsideServices() {
  const modes = { smtp: 'working', push: 'working', gateway: 'working' };

  const hangingGreetings = [];
  const refuseConnection = (greet) =>
    greet(Object.assign(new Error('Try again later'), { responseCode: 421 }));
  const smtp = await startSmtpServer({
    onConnect: (_session, greet) => {
      if (modes.smtp === 'working') greet();
      if (modes.smtp === 'hanging') hangingGreetings.push(greet);
      if (modes.smtp === 'failing') refuseConnection(greet);
    },
  });

  const pushes = [];
  const pushService = await startHttpServer(({ body }) => {
    if (modes.push === 'hanging') return undefined;
    if (modes.push === 'failing') return { status: 503, json: {} };
    pushes.push(...body);
    return { json: { data: body.map(() => ({ status: 'ok' })) } };
  });

  const stripe = await startLoopbackStripe();
  stripe.intercept = (request, respond) => {
    if (modes.gateway === 'working') return respond(request);
    const failure =
      modes.gateway === 'failing' ? { status: 500, json: { error: { type: 'api_error' } } } : undefined;
    // The worst case: the card is charged, and the server never learns it from the answer.
    if (request.path.endsWith('/confirm')) return (respond(request), failure);
    return request.path.startsWith('/v1/payment_intents/') ? failure : respond(request);
  };

  const close = () => [smtp, pushService, stripe].forEach((service) => service.close());
  const failHangingEmails = () => hangingGreetings.splice(0).forEach(refuseConnection);
  return { modes, smtp, failHangingEmails, pushUrl: pushService.url, pushes, stripe, close };
}
