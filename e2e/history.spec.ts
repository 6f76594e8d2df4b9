import { readFileSync } from 'node:fs';

import { saveSessions } from '@upbow/shared/repository';
import { createSessionInput, logDays } from '@upbow/shared/test';

import { expect, test } from './support/test';

const LOG = `Date;Activity;Minutes;Comment
2026-03-09;Scales;20;Étude de Kreutzer
2026-03-10;Orchestra;45;<script>alert(1)</script>
2026-03-10;Scales;soon;
`;

async function chooseFile(app, buttonName, content) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButtons(buttonName),
  ]);
  await chooser.setFiles({
    name: 'file.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from(content),
  });
}

async function downloadFile(app, buttonName) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButtons(buttonName),
  ]);
  return readFileSync(await download.path());
}

async function importLog(app) {
  await app.launch({ path: '/import' });
  await chooseFile(app, 'Choose a file', LOG);
  await app.pressButtons('Import 2 sessions');
}

test('an import shows in the streak and the insights', async ({ app }) => {
  await importLog(app);
  await app.pressButtons('Done');

  await app.expectStreak('2 days');
  await app.pressButtons('Insights');
  await expect(app.getText('1 h 5 min')).toBeVisible();
});

test('the journal finds an imported note without its accent', async ({ app, page }) => {
  await importLog(app);
  await app.pressButtons('Done', 'Calendar', 'Journal');
  await page.getByLabel('Search notes and pieces').fill('ETUDE');

  await expect(app.getButton(/ \d+ min /)).toHaveText([/Étude de Kreutzer/]);
});

test('the printed report shows a script tag in a note as text', async ({ app, page }) => {
  // This test keeps the real clock, because the print frame's sandbox rejects Playwright's.
  const yesterday = new Date(Date.now() - 86_400_000).toISOString().slice(0, 10);
  await page.goto('/');
  await app.pressButtons('Get started', 'Settings', 'Backup and import', /^Import CSV/);
  await chooseFile(app, 'Choose a file', LOG.replaceAll('2026-03-10', yesterday));
  await app.pressButtons('Import 2 sessions', 'Done', 'Insights', 'Report');
  await app.getOption('Other dates').click();
  await page.getByRole('switch', { name: 'Include my notes' }).click();
  await app.pressButtons('Print');

  await expect(page.frameLocator('iframe').locator('body')).toContainText(
    '<script>alert(1)</script>',
  );
});

test('the preview lists a skipped row with its reason', async ({ app }) => {
  await app.launch({ path: '/import' });
  await chooseFile(app, 'Choose a file', LOG);

  await expect(app.getText(/^(Line \d|Duration not understood)$/)).toHaveText([
    'Line 4',
    'Duration not understood',
  ]);
});

test('an import can be undone and done again', async ({ app }) => {
  await importLog(app);
  await app.pressButtons('Undo import', 'Import 2 sessions');

  await expect(app.getText('2 sessions imported')).toBeVisible();
});

test('an import can still be undone after a look at Today', async ({ app }) => {
  await importLog(app);
  await app.pressButtons('Done', 'Settings', 'Backup and import', /^Import CSV/, 'Undo import');
  await expect(app.getButton('Choose a file')).toBeVisible();
  await app.pressButtons('Back', 'Back', 'Today');

  await app.expectStreak('0 days');
});

test('an ambiguous date is asked about before the import', async ({ app }) => {
  await app.launch({ path: '/import' });
  await chooseFile(app, 'Choose a file', 'Date,Area,Minutes\n03/02/2026,Scales,20\n');
  await expect(app.getButton('Import 1 session')).toBeDisabled();
  await app.getOption('2 Mar 2026').click();
  await app.pressButtons('Import 1 session', 'Done', 'Calendar');

  await expect(app.getButton(/ 2 March 2026, practised 20 min/)).toBeVisible();
});

test('a file that is not UTF-8 is refused with the cause', async ({ app }) => {
  await app.launch({ path: '/import' });
  await chooseFile(app, 'Choose a file', Buffer.from(LOG, 'latin1'));

  await expect(app.getText(/isn’t UTF-8/)).toBeVisible();
});

test('Upbow’s own CSV export adds nothing when imported back', async ({ app }) => {
  await app.launch({
    path: '/backup',
    seed: ({ repository }) => logDays(repository, '2026-03-09', 2),
  });
  const csv = await downloadFile(app, /^Export CSV/);
  await app.pressButtons(/^Import CSV/);
  await chooseFile(app, 'Choose a file', csv);

  await expect(app.getText('Already in Upbow: 2')).toBeVisible();
});

test('a backup restores the history after all data is deleted', async ({ app }) => {
  await app.launch({
    path: '/settings',
    seed: ({ repository }) => logDays(repository, '2026-03-09', 3),
  });
  await app.pressButtons('Backup and import');
  const backup = await downloadFile(app, /^Save a backup/);
  await app.pressButtons('Back', 'Delete all data');
  await app.getField('Type DELETE to confirm').fill('DELETE');
  await app.pressButtons('Delete', 'Get started', 'Settings', 'Backup and import');
  await chooseFile(app, /^Restore a backup/, backup);
  await expect(app.getText('Sessions: 3')).toBeVisible();
  await app.pressButtons('Restore', 'Back', 'Today');

  await app.expectStreak('3 days');
});

test('a rest day bridges a gap in the streak', async ({ app, page }) => {
  await app.launch({
    path: '/calendar',
    seed: ({ repository }) => logDays(repository, '2026-03-08', 2),
  });
  await app.pressButtons(/ 10 March/);
  await page.getByRole('switch', { name: 'Rest day' }).click();
  await app.pressButtons('Today');

  await app.expectStreak('2 days');
});

test('the journal heads each day once', async ({ app, page }) => {
  await app.launch({
    path: '/journal',
    async seed({ repository }) {
      await saveSessions(repository, [
        createSessionInput('2026-03-10', { id: 'first' }),
        createSessionInput('2026-03-10', { id: 'second' }),
        createSessionInput('2026-03-09', { id: 'third' }),
      ]);
    },
  });

  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    '10 Mar 2026 · Tuesday',
    '9 Mar 2026 · Monday',
  ]);
});

test('clearing the search shows every session again', async ({ app }) => {
  await app.launch({
    path: '/journal',
    seed: ({ repository }) => logDays(repository, '2026-03-09', 2),
  });
  await app.getField('Search notes and pieces').fill('zq');
  await expect(app.getText('Nothing found')).toBeVisible();
  await app.pressButtons('Clear the search');

  await expect(app.getButton(/^Scales 15 min/)).toHaveCount(2);
});

test('a disabled import says what it needs', async ({ app }) => {
  await app.launch({ path: '/import' });
  await chooseFile(app, 'Choose a file', 'Date,Area,Minutes\n03/02/2026,Scales,20\n');

  await expect(app.getText('Answer the open questions first.')).toBeVisible();
});

test('Today names a rest day', async ({ app, page }) => {
  await app.launch({ path: '/calendar' });
  await page.getByRole('switch', { name: 'Rest day' }).click();
  await app.pressButtons('Today');

  await expect(app.getText('Your streak is safe.')).toBeVisible();
});
