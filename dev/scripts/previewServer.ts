import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

export interface PreviewServer {
  origin: string;
  close(): void;
}

/** Serves the output of `npm run export:preview` on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const server = createServer(sirv(path.join(__dirname, '../dist'), { maxAge: 3600 }));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
