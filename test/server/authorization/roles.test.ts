import { describe, expect, test } from 'vitest';

import { startTestServer } from '../../support/server/test-server';
import { createActors, EVERYONE, FOREIGN_ADMINS, JOB_PARTIES, SHIPPER_OFFICE } from './actors';
import { createValidRequest, readRegisteredRoutes, ROUTE_TABLE } from './route-table';
import { sendRequest } from './send-request';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const PEER_BY_OUTSIDER = {
  foreignShipper: 'shipper',
  foreignCarrier: 'carrier',
  foreignDriver: 'driver',
  unassignedDriver: 'driver',
};

// With one connection, a transaction that asks the pool for a second one fails here instead of under load.
const server = await startTestServer(({ pool }) => (pool.options.max = 1));
const sharedActors = await createActors(server);

function getExpectedOutcome({ allowed, status = 200, refusalCodes = ['forbidden', 'not-found'] }, actorName) {
  if (allowed.includes(actorName)) return status;
  if (actorName === 'anonymous') return 'unauthenticated';
  if (actorName === 'removedAdmin') return 'membership-required';
  // A `forbidden` would tell an outsider with the right role that the record exists.
  if (allowed.includes(PEER_BY_OUTSIDER[actorName]) && refusalCodes.includes('not-found')) return 'not-found';
  return expect.toBeOneOf(refusalCodes);
}

/** The refused actors go first, so the success of the same request afterwards shows that they changed nothing. */
async function sendAsEveryActor(routeName, { allowed, changesCaller }) {
  const { parties, actors } = changesCaller ? await createActors(server) : sharedActors;
  const refused = EVERYONE.filter((actorName) => !allowed.includes(actorName));
  const responses = {};
  let request;
  for (const actorName of [...refused, ...allowed]) {
    request ??= await createValidRequest(routeName, parties);
    responses[actorName] = await sendRequest(server, actors[actorName], routeName, request);
    if (allowed.includes(actorName) && !routeName.startsWith('GET')) request = undefined;
  }
  return responses;
}

/** Returns the matches of `pattern` in the successful responses to `actorNames`. */
function findInResponses(responses, actorNames, pattern) {
  return actorNames.flatMap((actorName) => {
    const { status, text } = responses[actorName];
    return (status === 200 && text.match(pattern)) || [];
  });
}

test('has an expectation in routes/ for every route of the server, and for no other', async () => {
  const routeNames = Object.keys(await readRegisteredRoutes(server));

  expect(Object.keys(ROUTE_TABLE).sort()).toEqual(routeNames.sort());
});

describe.each(Object.entries(ROUTE_TABLE))('%s', (routeName, expectation) => {
  let pendingResponses;
  const getResponses = () => (pendingResponses ??= sendAsEveryActor(routeName, expectation));
  const isPublic = expectation.allowed.includes('anonymous');

  test('admits only the allowed actors', async () => {
    const responses = await getResponses();

    const outcomes = Object.entries(responses).map(([actorName, { status, code }]) => [
      actorName,
      status === (expectation.status ?? 200) ? status : (code ?? status),
    ]);
    expect(Object.fromEntries(outcomes)).toEqual(
      Object.fromEntries(
        EVERYONE.map((actorName) => [actorName, getExpectedOutcome(expectation, actorName)]),
      ),
    );
  });

  if (isPublic) return;

  test.skipIf(expectation.returnsSharedRecord)("shows an outsider none of the parties' records", async () => {
    const responses = await getResponses();

    const partyIds = findInResponses(responses, JOB_PARTIES, UUID_PATTERN);
    const outsiderIds = findInResponses(
      responses,
      [...FOREIGN_ADMINS, 'foreignDriver', 'removedAdmin'],
      UUID_PATTERN,
    );
    expect(outsiderIds.filter((id) => partyIds.includes(id))).toEqual([]);
  });

  test('shows a driver no price, and a shipper no licence number', async () => {
    const responses = await getResponses();

    expect([
      ...findInResponses(responses, ['driver'], /"(\w*[pP]rice|ratePerKm|minCharge|total|amount)":"/g),
      ...findInResponses(responses, SHIPPER_OFFICE, /"licenceNo"/g),
    ]).toEqual([]);
  });
});
