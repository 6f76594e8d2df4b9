import 'react-native-gesture-handler/jestSetup';
import '@/device/configure-zod';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// expo-router's test library installs Reanimated's mock, which lacks these exports.
Object.assign(require('react-native-reanimated/mock'), {
  css: { keyframes: (definition) => definition },
  cubicBezier: () => 'ease',
  useReducedMotion: () => false,
});
