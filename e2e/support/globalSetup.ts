import { startTestServer } from "~/scripts/testServer";
import { startWebPreview } from "~/scripts/webPreview";

/** Starts the servers of this run, and passes their addresses to the workers in E2E_SERVER. */
export default async function startServers() {
  const preview = await startWebPreview();
  const server = await startTestServer({ hasWorker: true }).catch(async (error) => {
    await preview.stop();
    throw error;
  });
  process.env.E2E_SERVER = JSON.stringify({
    webUrl: preview.url,
    apiUrl: server.apiUrl,
    mediaDirectory: server.environment.MEDIA_DIRECTORY,
    mailLogPath: server.mailLogPath,
  });
  return async () => {
    await Promise.all([preview.stop(), server.stop()]);
  };
}
