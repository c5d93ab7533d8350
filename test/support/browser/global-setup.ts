import { startServerProcess } from '../start-server-process';
import { exportPreview, servePreview } from './preview-export';

/** `PREVIEW_URL` selects a running Metro server, and `REUSE_EXPORT=1` the last export. */
export default async function startServers() {
  const needsExport = !process.env.PREVIEW_URL;
  if (needsExport && !process.env.REUSE_EXPORT) exportPreview();

  const stopServerProcess = await startServerProcess();
  const preview = needsExport ? await servePreview() : undefined;
  process.env.PREVIEW_URL ??= preview?.url;

  return async () => {
    await preview?.close();
    await stopServerProcess();
  };
}
