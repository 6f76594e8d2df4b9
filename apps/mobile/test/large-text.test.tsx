import { getButton, renderApp } from './render-app';

test.each([
  [1, '40%'],
  [2, '100%'],
])('at font scale %d an area tile has a flex basis of %s', async (fontScale, flexBasis) => {
  await renderApp({ fontScale });

  expect(getButton(/^Scales, 0/)).toHaveStyle({ flexBasis });
});
