import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import handleRequest from 'serve-handler';

/** Serves the production web export on a free loopback port. */
export const serveExport = async () => {
  const server = createServer((request, response) =>
    handleRequest(request, response, { public: 'dist' }),
  );
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const closeServer = () => {
    server.closeAllConnections();
    server.close();
  };
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, closeServer };
};
