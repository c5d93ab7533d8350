import { runInThisContext } from 'node:vm';

/** The server that the global setup of Jest or Playwright started, in the shape that the factories take. */
export const server = {
  url: process.env.TEST_SERVER_URL,
  // Node's own fetch: the Jest preset replaces the global one with a stub.
  fetch: runInThisContext('fetch'),
};
