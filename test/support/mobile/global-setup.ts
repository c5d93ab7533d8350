import { startServerProcess } from '../start-server-process';

export default async function startTestServer() {
  globalThis.stopServerProcess = await startServerProcess();
}
