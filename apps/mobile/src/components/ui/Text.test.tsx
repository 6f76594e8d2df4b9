import { render, screen } from '@testing-library/react-native';

import { Text } from './Text';

test('a title has a maximum font scale', () => {
  render(<Text variant="title" testID="text" />);

  expect(screen.getByTestId('text')).toHaveProp('maxFontSizeMultiplier', 1.4);
});

test('body text has no maximum font scale', () => {
  render(<Text testID="text" />);

  expect(screen.getByTestId('text').props.maxFontSizeMultiplier).toBeUndefined();
});
