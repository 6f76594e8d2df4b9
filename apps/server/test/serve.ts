// Playwright's web server: the production build on PORT, with a database that is dropped on exit.
import closeWithGrace from 'close-with-grace';

import { startTemporaryServer } from './server-process';

const server = await startTemporaryServer(Number(process.env.PORT));
closeWithGrace({ delay: 30_000 }, server.close);
