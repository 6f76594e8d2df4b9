import { AudioManager } from 'react-native-audio-api';

import { holdAudioSession, watchInterruptions } from './audio-session';
import { CleanupScope } from './cleanup-scope';

jest.mock('react-native-audio-api', () => ({
  AudioManager: {
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: jest.fn(async () => undefined),
    observeAudioInterruptions: jest.fn(),
    addSystemEventListener: jest.fn(() => ({ remove: jest.fn() })),
  },
}));

let firstScope;
let secondScope;

function getCategory() {
  return AudioManager.setAudioSessionOptions.mock.lastCall[0].iosCategory;
}

function emitSystemEvent(name, event) {
  new Map(AudioManager.addSystemEventListener.mock.calls).get(name)(event);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  firstScope = new CleanupScope();
  secondScope = new CleanupScope();
});

afterEach(() => {
  firstScope.close();
  secondScope.close();
  jest.runAllTimers();
});

test('playback that starts during a recording keeps the recording category', async () => {
  await holdAudioSession(firstScope, 'recording');
  await holdAudioSession(secondScope, 'playback');

  expect(getCategory()).toBe('playAndRecord');
});

test('the end of a recording restores the playback category', async () => {
  await holdAudioSession(firstScope, 'recording');

  firstScope.close();

  expect(getCategory()).toBe('playback');
});

test('the session is deactivated after its last holder closes', async () => {
  await holdAudioSession(firstScope, 'playback');

  firstScope.close();
  jest.runAllTimers();

  expect(AudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
});

test('the session stays active between consecutive holders', async () => {
  await holdAudioSession(firstScope, 'recording');

  firstScope.close();
  await holdAudioSession(secondScope, 'playback');
  jest.runAllTimers();

  expect(AudioManager.setAudioSessionActivity).not.toHaveBeenCalledWith(false);
});

test('closing an earlier output keeps the audio focus of a later one', () => {
  watchInterruptions(firstScope, jest.fn());
  watchInterruptions(secondScope, jest.fn());

  firstScope.close();

  expect(AudioManager.observeAudioInterruptions).not.toHaveBeenCalledWith(false);
});

test.each([
  ['interruption', { type: 'began' }, 1],
  ['interruption', { type: 'ended' }, 0],
  ['routeChange', { reason: 'OldDeviceUnavailable' }, 1],
  ['routeChange', { reason: 'CategoryChange' }, 0],
])('%s %j interrupts %d times', (name, event, expectedCount) => {
  const onInterruption = jest.fn();
  watchInterruptions(firstScope, onInterruption);

  emitSystemEvent(name, event);

  expect(onInterruption).toHaveBeenCalledTimes(expectedCount);
});
