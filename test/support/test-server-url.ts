/** The address of the server that the global setup of Jest or Playwright started. */
export function getTestServerUrl() {
  const url = process.env.TEST_SERVER_URL;
  if (!url) throw new Error('TEST_SERVER_URL is not set: the global setup has not run');
  return url;
}
