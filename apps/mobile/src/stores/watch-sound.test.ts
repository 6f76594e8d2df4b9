import { savePiece } from '@upbow/shared/repository';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { advanceTime, pressButtons, renderApp } from '../../test/render-app';

const PIECE = { title: 'Giga', composer: '', status: 'learning', targetBpm: 72 };

/** Returns the tempo that the review offers for a piece that was chosen while the metronome ran. */
async function getOfferedTempo(playingMs) {
  await renderApp({ seed: ({ repository }) => savePiece(repository, 'giga', PIECE) });
  await pressButtons(/^Scales, 0/, 'Metronome', 'Play');
  act(() => router.back());
  await advanceTime(61_000);
  await pressButtons('Giga');
  await advanceTime(playingMs);
  await pressButtons('Stop the sound');
  await advanceTime(61_000);
  await pressButtons('Finish');
  return screen.getAllByLabelText(/^Tempo reached/).at(-1).props.value;
}

test('a tempo that is stopped just after a switch is not offered', async () => {
  expect(await getOfferedTempo(3000)).toBe('');
});

test('a tempo that keeps running after a switch is offered', async () => {
  expect(await getOfferedTempo(20_000)).toBe('72');
});
