import { savePiece, saveSessions } from '@upbow/shared/repository';
import { createSessionInput, logDays, SCALES } from '@upbow/shared/test';

/** Every route that an onboarded player can open with sync off. */
export const SCREEN_PATHS = [
  '/',
  '/calendar',
  '/insights',
  '/settings',
  '/timer',
  '/tuner',
  '/metronome',
  '/drone',
  '/pieces',
  '/pieces/concerto',
  '/pieces/concerto/edit',
  '/log',
  '/sessions/example',
  '/sessions/example/edit',
  '/areas',
  `/areas/${SCALES.id}`,
  '/reminders',
  '/reminders/new',
  '/reference-pitch',
  '/sync',
  '/sync-server',
  '/join',
  '/journal',
  '/report',
  '/backup',
  '/import',
  '/about',
  '/missing',
];

export function seedPiece({ repository }) {
  return savePiece(repository, 'concerto', {
    title: 'Concerto',
    composer: 'Bruch',
    status: 'learning',
    targetBpm: 96,
  });
}

export async function seedScreens({ repository, timer }) {
  await seedPiece({ repository });
  await logDays(repository, '2026-02-20', 19);
  await saveSessions(repository, [
    createSessionInput('2026-03-11', {
      id: 'example',
      notes: 'Slow bows',
      pieceId: 'concerto',
      tempoBpm: 72,
    }),
  ]);
  await timer.start(SCALES.id);
}
