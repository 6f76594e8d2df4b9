import { expect, test } from 'vitest';

import { getPieceLabel } from '.';

const BRAHMS = { id: 'brahms', title: 'Sonata No. 3', composer: 'Brahms' };
const YSAYE = { id: 'ysaye', title: 'Sonata No. 3', composer: 'Ysaÿe' };

test('a unique title stands alone', () => {
  expect(getPieceLabel(BRAHMS, [BRAHMS])).toBe('Sonata No. 3');
});

test('a shared title gets its composer', () => {
  expect(getPieceLabel(BRAHMS, [BRAHMS, YSAYE])).toBe('Sonata No. 3 (Brahms)');
});
