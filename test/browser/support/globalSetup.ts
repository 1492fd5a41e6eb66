import { serveExport } from '../../../scripts/serveExport';

/** Workers load the config after this has run, so they see the server's address. */
export default async () => {
  const { url, closeServer } = await serveExport();
  process.env.EXPORT_URL = url;
  return closeServer;
};
