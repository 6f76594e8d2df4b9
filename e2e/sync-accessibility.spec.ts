import { findClippedText, findSeriousViolations } from './support/page-audits';
import { createPairingCode, test } from './support/sync';
import { expect } from './support/test';

const SCREENS = [
  { name: 'the pairing code', buttonNames: [] },
  { name: 'the list of devices', buttonNames: ['Close'] },
];

for (const { name, buttonNames } of SCREENS) {
  test(`${name} passes the page audits at 320 px`, async ({ devices: { phone } }) => {
    const { page } = phone;
    await page.setViewportSize({ width: 320, height: 640 });
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await phone.launch();
    await createPairingCode(phone);
    await phone.pressButtons(...buttonNames);

    expect([...(await findSeriousViolations(page)), ...(await findClippedText(page))]).toEqual([]);
  });
}
