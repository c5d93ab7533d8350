import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../../dev/database/database-server';
import { startBuiltServer } from '../../support/server/built-server';
import { startHttpServer, startSmtpServer } from '../../support/server/loopback-servers';

const runCommand = promisify(execFile);
await runCommand('npm', ['run', 'build']);

const smtp = await startSmtpServer();
const pushService = await startHttpServer(() => ({ status: 503, json: {} }));
const databaseUrl = new URL(`/fleetbook_test_${crypto.randomUUID().slice(0, 8)}`, getDatabaseUrl()).href;
await createDatabaseIfMissing(databaseUrl);
const SETTINGS = {
  DATABASE_URL: databaseUrl,
  SMTP_URL: smtp.url,
  MAIL_FROM: 'mail@example.com',
  PUBLIC_URL: 'https://api.example.com',
  EXPO_PUSH_URL: pushService.url,
  DATABASE_POOL_SIZE: 8,
};

function startInstance(settings = {}) {
  return startBuiltServer({ ...SETTINGS, ...settings });
}

function postJson(url, body, headers = {}) {
  return fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

async function signInByEmail({ url }, email) {
  await postJson(`${url}/v1/sign-in-codes`, { email });
  const [code] = /\d{6}/.exec(smtp.emails.find(({ to }) => to.text === email).text);
  const { token } = await (await postJson(`${url}/v1/sessions`, { email, code })).json();
  return { code, token };
}

// Both start together on the empty database.
const instances = await Promise.all([startInstance(), startInstance()]);
const [first, second] = instances;

afterAll(async () => {
  await Promise.all(instances.map((instance) => instance.stop()));
  smtp.close();
  pushService.close();
  await dropDatabase(databaseUrl);
});

test('signs in with an emailed code on one instance and accepts the token on another', async () => {
  const { token } = await signInByEmail(first, 'ewa@example.com');

  const response = await fetch(`${second.url}/v1/me`, { headers: { Authorization: `Bearer ${token}` } });

  expect(await response.json()).toMatchObject({ email: 'ewa@example.com' });
});

test('logs requests without codes, tokens or query strings', async () => {
  const { code, token } = await signInByEmail(first, 'anna@example.com');

  await fetch(`${first.url}/v1/places?query=Warszawa`, { headers: { Authorization: `Bearer ${token}` } });

  await expect.poll(first.readLog).toContain('"route":"/v1/places"');
  expect(first.readLog()).not.toMatch(new RegExp(`\\b${code}\\b|${token}|Warszawa`));
});

test('serves metrics on their own port only', async () => {
  const [metrics, apiResponse] = [await fetch(first.metricsUrl), await fetch(`${first.url}/metrics`)];

  expect(await metrics.text()).toContain('job_backlog_count 0');
  expect(apiResponse.status).toBe(404);
});

test('limits sign-in by the address that the trusted proxy appended', async () => {
  const instance = await startInstance({ TRUSTED_PROXY_COUNT: 1, SIGN_IN_REQUESTS_PER_IP_PER_HOUR: 1 });
  onTestFinished(() => instance.stop());

  const statuses = [];
  for (const forwardedFor of ['192.0.2.1', '192.0.2.9, 192.0.2.1', '192.0.2.2']) {
    const response = await postJson(
      `${instance.url}/v1/sign-in-codes`,
      { email: 'jan@example.com' },
      { 'X-Forwarded-For': forwardedFor },
    );
    statuses.push(response.status);
  }

  expect(statuses).toEqual([200, 429, 200]);
});

test('finishes a request in progress on SIGTERM and exits with 0', async () => {
  const instance = await startInstance();
  const body = '{"email":"marek@example.com"}';
  const socket = connect(instance.port, '127.0.0.1');
  socket.write(
    `POST /v1/sign-in-codes HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\nContent-Length: ${body.length}\r\nExpect: 100-continue\r\n\r\n`,
  );
  await once(socket, 'data');

  const exit = instance.stop();
  await expect.poll(instance.readLog).toContain('Draining');
  socket.write(body);

  expect(await text(socket)).toContain('200 OK');
  expect(await exit).toEqual([0, null]);
});

test.each([
  ['SMTP_URL', ''],
  ['PUBLIC_URL', 'api.example.com'],
  ['PORT', 'eighty'],
])('stops with a message that names %s when it is %j', async (name, value) => {
  const start = runCommand(process.execPath, ['server/dist/main.js'], {
    env: { ...SETTINGS, [name]: value },
  });

  await expect(start).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining(name) });
});
