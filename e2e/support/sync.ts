import { createTestDatabase, startServerProcess } from '../../apps/server/test/server-process';
import { AppPage } from './app-page';
import { expect, test as baseTest, watchForProblems } from './test';

/** Chromium itself logs each failed request, and these tests cause such failures on purpose. */
const FAILED_REQUEST_LOG = /^Failed to load resource: (net::|.* status of 40[14])/;

/** Gives each test its own server and database, and two browsers that share no storage. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern.
  async server({}, use) {
    const database = await createTestDatabase();
    let serverProcess = await startServerProcess({ databaseUrl: database.url });
    const { url } = serverProcess;
    await use({
      url,
      databaseUrl: database.url,
      kill: () => serverProcess.kill('SIGKILL'),
      async restart() {
        serverProcess = await startServerProcess({
          databaseUrl: database.url,
          port: Number(new URL(url).port),
        });
      },
    });
    await serverProcess.kill('SIGKILL');
    await database.drop();
  },

  async devices({ browser, server }, use) {
    const problems: string[] = [];
    const contexts = await Promise.all(
      [1, 2].map(() => browser.newContext({ baseURL: server.url })),
    );
    contexts.forEach((context) => watchForProblems(context, server.url, problems));
    const [phone, computer] = await Promise.all(
      contexts.map(async (context) => new AppPage(await context.newPage())),
    );
    await use({ phone, computer });
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems.filter((problem) => !FAILED_REQUEST_LOG.test(problem))).toEqual([]);
  },
});

/** Starts from any tab. */
export async function createPairingCode(app: AppPage) {
  await app.pressButtons('Settings', /^Sync/, 'Turn on sync', 'Add a device');
  return app.getText(/^\w{4}(-\w{4}){3}$/).innerText();
}

/** Leaves both devices on Today. */
export async function pairDevices({ phone, computer }, seed?) {
  await Promise.all([phone.launch({ seed }), computer.launchFresh()]);
  const code = await createPairingCode(phone);
  await computer.pressButtons('I already use Upbow');
  await computer.getField('Pairing code').fill(code.toLowerCase().replaceAll('-', ' '));
  await computer.pressButtons('Join', 'Merge');
  await expect(computer.getAreaTile('Scales')).toBeVisible();
  await phone.pressButtons('Close', 'Back', 'Today');
}

export async function logSession(app: AppPage, areaName: string, notes = '') {
  await app.pressButtons('Log a session');
  await app.getOption(areaName).click();
  await app.getField('Notes').fill(notes);
  await app.pressButtons('Save');
  await expect(app.getText('Session saved')).toBeVisible();
}

/** Skips ahead to the next automatic sync until `locator` is visible. */
export function waitForSync(app: AppPage, locator) {
  return expect(async () => {
    await app.page.clock.fastForward('01:00');
    await expect(locator).toBeVisible({ timeout: 3000 });
  }).toPass({ timeout: 45_000 });
}
