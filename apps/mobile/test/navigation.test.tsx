import { savePiece } from '@upbow/shared/repository';
import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, getButton, pressButtons, renderApp } from './render-app';

test('a delete that is tapped twice goes back once', async () => {
  const piece = { title: 'Gavotte', composer: '', status: 'learning', targetBpm: null };
  await renderApp({
    path: '/pieces',
    seed: ({ repository }) => savePiece(repository, 'gavotte', piece),
  });
  await pressButtons(/^Gavotte/);
  const deleteButton = getButton('Delete piece');
  fireEvent.press(deleteButton);
  fireEvent.press(deleteButton);
  await advanceTime();

  expect(screen).toHavePathname('/pieces');
});
