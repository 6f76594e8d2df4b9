import { expect, test } from './support/test';

test('a new piece gathers its time, tempo and notes', async ({ app, page }) => {
  await app.launch({ path: '/pieces' });
  await app.press('Add piece');
  await app.getField('Title').fill('Chaconne');
  await app.press('Save', /^Chaconne/, 'Practise this piece');
  await app.getField('Notes').fill('Arpeggios');
  await page.clock.fastForward('08:00');
  await app.press('Finish');
  await app.getField('Tempo reached (BPM)').fill('５６');
  await app.press('Save');

  await expect(app.getText('1 session · Played today')).toBeVisible();
  await expect(app.getButton(/^Repertoire 8 min .* 56 BPM Arpeggios/)).toBeVisible();
});
