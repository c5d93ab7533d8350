import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Resolves with undefined when the client is killed in the middle of its request. */
export function readBody(incoming) {
  return text(incoming).catch(() => undefined);
}

/** `respond` gets { url, headers, body } and returns { status?, json }, or undefined to never answer. */
export async function startHttpServer(respond) {
  const requests = [];
  const server = createServer(async (incoming, response) => {
    const bodyText = await readBody(incoming);
    if (bodyText === undefined) return;
    const request = {
      url: new URL(incoming.url, 'http://localhost'),
      headers: incoming.headers,
      body: bodyText && JSON.parse(bodyText),
    };
    requests.push(request);
    const answer = respond(request);
    if (answer)
      response
        .writeHead(answer.status ?? 200, { 'Content-Type': 'application/json' })
        .end(JSON.stringify(answer.json));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const close = () => {
    server.closeAllConnections();
    server.close();
  };
  return { url: `http://127.0.0.1:${server.address().port}`, requests, close };
}

/** Collects parsed emails. `options` override smtp-server's. */
export async function startSmtpServer(options = {}) {
  const emails = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, _session, done) => {
      simpleParser(stream).then((email) => {
        emails.push(email);
        done();
      }, done);
    },
    ...options,
  });
  // A client that is killed mid-session raises an error event.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `smtp://127.0.0.1:${server.server.address().port}`, emails, close: () => server.close() };
}
