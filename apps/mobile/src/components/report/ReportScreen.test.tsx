import { saveSessions } from '@upbow/shared/repository';
import { createSessionInput } from '@upbow/shared/test';
import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButtons, renderApp } from '../../../test/render-app';

const NOTES = '<script>alert(1)</script>';

function renderReport() {
  const seedHistory = ({ repository }) =>
    saveSessions(repository, [createSessionInput('2026-03-10', { notes: NOTES })]);
  return renderApp({ seed: seedHistory, path: '/report' });
}

test('the text lists each area against its goal', async () => {
  const { documents } = await renderReport();
  await pressButtons('As text');

  expect(documents.exportText).toHaveBeenCalledWith(
    expect.stringContaining('Scales: 15 min of 30 min'),
  );
});

test('notes are left out unless the player includes them', async () => {
  const { documents } = await renderReport();
  await pressButtons('Share PDF');

  expect(documents.exportPage.mock.calls[0][0]).not.toContain('alert');
});

test('markup in a note is escaped in the page', async () => {
  const { documents } = await renderReport();
  fireEvent(screen.getByLabelText('Include my notes'), 'valueChange', true);
  await pressButtons('Share PDF');

  expect(documents.exportPage.mock.calls[0][0]).toContain('&lt;script&gt;alert(1)&lt;/script&gt;');
});

test('the report opens on last week while this week has no practice', async () => {
  const seedHistory = ({ repository }) =>
    saveSessions(repository, [createSessionInput('2026-03-04')]);
  await renderApp({ seed: seedHistory, path: '/report' });

  expect(screen.getByRole('radio', { name: 'Last week' })).toBeChecked();
});
