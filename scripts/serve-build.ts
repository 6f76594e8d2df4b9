import { execSync } from 'node:child_process';

import { startTemporaryServer } from '../apps/server/test/server-process';

export interface RunningServer {
  url: string;
  close: () => Promise<unknown>;
}

export async function serveProductionBuild(): Promise<RunningServer> {
  execSync('npm run build');
  return startTemporaryServer();
}
