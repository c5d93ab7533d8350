import { MAX_JSON_BODY_BYTES } from '@fleetbook/domain/common/limits';
import fc from 'fast-check';
import { request as sendHttpRequest } from 'node:http';
import { once } from 'node:events';
import { expect, test } from 'vitest';

import { startTestServer } from '../../support/server/test-server';
import { createActors, EVERYONE, JOB_PARTIES } from '../authorization/actors';
import { createValidRequest, readRegisteredRoutes, ROUTE_TABLE } from '../authorization/route-table';
import { buildUrl, sendRequest } from '../authorization/send-request';
import { applyMutation, convertUrlValues, createMutationArbitraries } from './mutations';

const SEED = 20_270_111;
const VALUES_PER_FIELD = 6;

const server = await startTestServer();
const sharedActors = await createActors(server);
const routes = Object.entries(await readRegisteredRoutes(server));
const writeRoutes = routes.filter(([routeName]) => !routeName.startsWith('GET'));
const readRoutes = routes.filter(([routeName]) => routeName.startsWith('GET'));

function getCaller(routeName, actors) {
  const { allowed } = ROUTE_TABLE[routeName];
  return actors[[...JOB_PARTIES, ...EVERYONE].find((actorName) => allowed.includes(actorName))];
}

// The writes go first, so that the reads also return whatever odd values the writes have stored.
test.each([...writeRoutes, ...readRoutes])(
  '%s answers malformed input without a 5xx',
  async (routeName, route) => {
    const { changesCaller } = ROUTE_TABLE[routeName];
    const prepareCall = async () => {
      const { parties, actors } = changesCaller ? await createActors(server) : sharedActors;
      return { caller: getCaller(routeName, actors), request: await createValidRequest(routeName, parties) };
    };
    let call = await prepareCall();

    for (const [index, arbitrary] of createMutationArbitraries(route, call.request).entries()) {
      const property = fc.asyncProperty(arbitrary, async (mutation) => {
        const request = convertUrlValues(applyMutation(call.request, mutation));

        const { status, text } = await sendRequest(server, call.caller, routeName, request);

        expect(status, text).toBeLessThan(500);
        // A successful POST or DELETE has used up its record, and the next one would only be refused.
        if (status === 200 && /^(POST|DELETE)/.test(routeName) && !changesCaller) call = await prepareCall();
      });
      await fc.assert(property, { seed: SEED + index, numRuns: VALUES_PER_FIELD, endOnFailure: true });
    }
  },
);

test.each(writeRoutes)('%s refuses a body over its limit without reading it', async (routeName, route) => {
  const { params } = route.schema ?? {};
  const ids = Object.fromEntries(Object.keys(params?.shape ?? {}).map((name) => [name, crypto.randomUUID()]));
  const { contentType = 'application/json' } = route.bodyLimit
    ? await createValidRequest(routeName, sharedActors.parties)
    : {};
  const request = sendHttpRequest(buildUrl(server, routeName, { params: ids }), {
    method: route.method,
    headers: {
      Authorization: `Bearer ${sharedActors.actors.carrier.token}`,
      'Content-Type': contentType,
      'Content-Length': (route.bodyLimit ?? MAX_JSON_BODY_BYTES) + 1,
    },
  });

  request.flushHeaders();

  const [response] = await once(request, 'response');
  request.destroy();
  expect(response.statusCode).toBe(413);
});
