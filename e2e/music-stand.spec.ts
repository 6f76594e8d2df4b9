import { mergeTests } from '@playwright/test';
import { createBowedPair } from '@upbow/shared/test';

import { createMicrophoneTest } from './support/microphone';
import { seedPiece } from './support/screens';
import { pairDevices, test as syncTest, waitForSync } from './support/sync';
import { expect } from './support/test';

const test = mergeTests(syncTest, createMicrophoneTest(createBowedPair(292, 10, { seconds: 10 })));

test('a whole practice survives a reload and reaches a paired device', async ({ devices }) => {
  const { phone, computer } = devices;
  await pairDevices(devices, seedPiece);

  await test.step('tune a fifth', async () => {
    await phone.pressButtons('Tune');
    await expect(phone.getText('D–A')).toBeVisible();
    await expect(phone.getText('Fifth 10 cents too wide')).toBeVisible();
    await expect(phone.getText('Tighten the D')).toBeVisible();
    await phone.pressInDialog('Start session');
  });
  await test.step('play scales with a drone', async () => {
    await phone.pressButtons('Start', 'Drone', 'Play', 'Close');
    await expect(phone.getButton('Drone: A')).toBeVisible();
    await phone.page.clock.fastForward('10:00');
  });
  await test.step('switch to a piece with the metronome', async () => {
    await phone.getOption('Repertoire').click();
    await phone.getOption('Concerto').click();
    await phone.pressButtons('Metronome', '10 BPM slower', 'Play', 'Close');
    await expect(phone.getButton('Metronome: 86 BPM')).toBeVisible();
    await phone.page.clock.fastForward('12:00');
    await phone.page.reload();
    await phone.pressButtons('Finish', 'Save');
  });

  await waitForSync(computer, computer.getButton(/^Repertoire 12 min .*Concerto · 86 BPM/));
  await expect(computer.getAreaTile('Scales')).toContainText('10/15 min');
  await expect(computer.page.getByLabel('22 minutes today')).toBeVisible();
});
