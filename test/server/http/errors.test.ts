import { expect, test } from 'vitest';

import { createCarrier } from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();
const carrier = await createCarrier(server);

async function sendRequest(method, path, body?, contentType = 'application/json') {
  const headers = { Authorization: `Bearer ${carrier.token}`, 'Content-Type': contentType };
  const response = await fetch(server.url + path, { method, headers, body });
  return { status: response.status, ...(await response.json()) };
}

test('answers an invalid body with an error for each field', async () => {
  const answer = await sendRequest(
    'POST',
    '/v1/trucks',
    JSON.stringify({ plate: ' ', type: 'rigid', payloadKg: 0 }),
  );

  expect(answer).toMatchObject({
    status: 400,
    code: 'invalid-input',
    fieldErrors: { plate: 'Enter the number plate', payloadKg: 'Enter a weight above 0 kg' },
  });
});

test.each([
  ['malformed JSON', ['POST', '/v1/trucks', '{"plate":'], 400, 'invalid-input'],
  ['a malformed URL', ['GET', '/v1/trucks/%E0%A4%A'], 400, 'invalid-input'],
  ['an invented cursor', ['GET', '/v1/trucks?cursor=abc'], 400, 'invalid-input'],
  [
    'an unknown content type',
    ['POST', '/v1/trucks', '<truck/>', 'application/xml'],
    415,
    'unsupported-media-type',
  ],
  ['an unknown route', ['GET', '/v1/lorries'], 404, 'not-found'],
])('answers %s with a client error', async (_description, request, status, code) => {
  expect(await sendRequest(...request)).toMatchObject({ status, code });
});

test('names the limit when a JSON body is over 1 MB', async () => {
  const answer = await sendRequest('POST', '/v1/trucks', JSON.stringify({ plate: 'X'.repeat(1_000_000) }));

  expect(answer).toMatchObject({
    status: 413,
    code: 'payload-too-large',
    message: expect.stringContaining('1000000 bytes'),
  });
});

test('describes the routes in OpenAPI', async () => {
  const { paths } = await sendRequest('GET', '/v1/openapi.json');

  expect(
    paths['/v1/bookings/{id}/accept'].post.requestBody.content['application/json'].schema.required,
  ).toEqual(['driverId']);
});
