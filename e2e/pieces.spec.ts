import { expect, test } from './support/test';

test('a new piece gathers its time, tempo and notes', async ({ app, page }) => {
  await app.launch({ path: '/pieces' });
  await app.pressButtons('Add piece');
  await app.getField('Title').fill('Chaconne');
  await app.pressButtons('Save', /^Chaconne/, 'Practise this piece');
  await app.getField('Notes').fill('Arpeggios');
  await page.clock.fastForward('08:00');
  await app.pressButtons('Finish');
  await app.getField('Tempo reached (BPM)').fill('５６');
  await app.pressButtons('Save');

  await expect(app.getText('1 session · Played today')).toBeVisible();
  await expect(app.getButton(/^Repertoire 8 min .* 56 BPM Arpeggios/)).toBeVisible();
});
