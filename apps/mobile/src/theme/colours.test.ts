import { colord } from 'colord';

import { ACCENTS, createColours } from './colours';

describe.each(['light', 'dark'])('in the %s theme', (scheme) => {
  test.each(ACCENTS)('text has a contrast of 4.5:1 with the $name accent', ({ colour }) => {
    const colours = createColours(scheme, colour);
    const palettes = [colours.accent, colours.success, colours.warning, colours.danger];
    const pairs = palettes.flatMap((palette) => [
      [palette.onFill, palette.fill],
      ...[colours.page, colours.card, colours.track, palette.tint].flatMap((background) =>
        [colours.text, colours.secondaryText, palette.text].map((text) => [text, background]),
      ),
    ]);

    const unreadablePairs = [...pairs, [colours.onInverse, colours.inverse]].filter(
      ([text, background]) => colord(text).contrast(background) < 4.5,
    );
    expect(unreadablePairs).toEqual([]);
  });
});
