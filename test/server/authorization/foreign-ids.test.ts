import { expect, test } from 'vitest';
import { z } from 'zod';

import { startTestServer } from '../../support/server/test-server';
import { createParties, JOB_PARTIES } from './actors';
import { createValidRequest, readRegisteredRoutes, ROUTE_TABLE } from './route-table';
import { sendRequest } from './send-request';

const server = await startTestServer();
const [parties, foreignParties] = await Promise.all([createParties(server), createParties(server)]);
const registeredRoutes = await readRegisteredRoutes(server);

/** Each UUID field of a body, and each of a URL that has several, as `[routeName, part, fieldName]`. */
const ID_FIELDS = Object.entries(ROUTE_TABLE).flatMap(([routeName, { sharedIdFields = [] }]) =>
  ['params', 'body'].flatMap((part) => {
    const schema = registeredRoutes[routeName]?.schema?.[part];
    if (!schema || !getCallerName(routeName)) return [];
    const { properties = {} } = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
    return Object.keys(properties)
      .filter((name) => properties[name].format === 'uuid' && !sharedIdFields.includes(name))
      .filter((name) => part === 'body' || name !== 'id')
      .map((name) => [routeName, part, name]);
  }),
);
const CREATE_ROUTE_NAMES = ID_FIELDS.filter(([, , name]) => name === 'id').map(([routeName]) => routeName);

function getCallerName(routeName) {
  return ROUTE_TABLE[routeName].allowed.find((actorName) => JOB_PARTIES.includes(actorName));
}

function sendAs(owners, routeName, request) {
  return sendRequest(server, owners[getCallerName(routeName)], routeName, request);
}

test.each(ID_FIELDS.filter(([, , name]) => name !== 'id'))(
  "%s hides another company's record in %s.%s",
  async (routeName, part, name) => {
    const request = await createValidRequest(routeName, parties);
    const foreignId = (await createValidRequest(routeName, foreignParties))[part][name];
    expect(foreignId, `createRequest must set ${part}.${name}`).toBeDefined();

    const response = await sendAs(parties, routeName, {
      ...request,
      [part]: { ...request[part], [name]: foreignId },
    });

    expect(response).toMatchObject({ code: 'not-found' });
  },
);

test.each(CREATE_ROUTE_NAMES)(
  "%s hides another company's record from a replay of its id",
  async (routeName) => {
    const id = crypto.randomUUID();
    const [request, foreignRequest] = [
      await createValidRequest(routeName, parties),
      await createValidRequest(routeName, foreignParties),
    ].map((original) => ({ ...original, body: { ...original.body, id } }));
    await sendAs(foreignParties, routeName, foreignRequest);

    const response = await sendAs(parties, routeName, request);

    expect(response).toMatchObject({ code: 'not-found' });
  },
);

test.each(CREATE_ROUTE_NAMES)('%s answers its own replay with the first result', async (routeName) => {
  const original = await createValidRequest(routeName, parties);
  const request = { ...original, body: { ...original.body, id: crypto.randomUUID() } };
  const { text } = await sendAs(parties, routeName, request);

  const response = await sendAs(parties, routeName, request);

  expect(response).toMatchObject({ status: 200, text });
});
