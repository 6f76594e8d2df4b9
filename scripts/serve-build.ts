import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

export interface RunningServer {
  url: string;
  close: () => Promise<unknown>;
}

export async function serveProductionBuild(): Promise<RunningServer> {
  execSync('npm run build');
  const server = createServer(sirv('apps/mobile/dist', { single: true })).listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://localhost:${port}`, close: () => once(server.close(), 'close') };
}
