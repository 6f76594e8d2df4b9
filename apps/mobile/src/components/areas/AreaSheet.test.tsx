import { SCALES } from '@upbow/shared/test';

import { expectText, fillField, pressButtons, renderApp } from '../../../test/render-app';

test('archiving an area keeps the name that was typed', async () => {
  await renderApp({ path: `/areas/${SCALES.id}` });
  await fillField('Name', 'Scales 2025');
  await pressButtons('Archive', 'Settings', /areas/i);

  expectText('Scales 2025');
});
