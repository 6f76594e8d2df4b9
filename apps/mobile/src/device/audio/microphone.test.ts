import { DeviceEventEmitter, NativeModules } from 'react-native';

const mockAudioManager = {
  checkRecordingPermissions: jest.fn(),
  requestRecordingPermissions: jest.fn(),
  setAudioSessionOptions: jest.fn(),
  setAudioSessionActivity: jest.fn(),
  getDevicesInfo: jest.fn(),
};
jest.mock('react-native-audio-api', () => ({ AudioManager: mockAudioManager }));

// Only the native module is faked. The library's own JavaScript runs.
const nativeRecorder = {
  init: jest.fn(),
  start: jest.fn(),
  // As on Android, the promise never settles.
  stop: jest.fn(() => new Promise(() => undefined)),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNLiveAudioStream = nativeRecorder;

const { microphone } = require('./microphone');

let stopCapture;

async function startCapture(canPrompt = true) {
  const request = { canPrompt, onSamples: jest.fn(), onFault: jest.fn() };
  stopCapture = microphone.startCapture(request);
  await jest.advanceTimersByTimeAsync(0);
  return request;
}

function emitChunk(samples) {
  DeviceEventEmitter.emit('data', Buffer.from(Int16Array.from(samples).buffer).toString('base64'));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockAudioManager.checkRecordingPermissions.mockResolvedValue('Undetermined');
  mockAudioManager.requestRecordingPermissions.mockResolvedValue('Granted');
  mockAudioManager.setAudioSessionActivity.mockResolvedValue(undefined);
  mockAudioManager.getDevicesInfo.mockResolvedValue({ availableInputs: [{ id: 'built-in' }] });
});

afterEach(() => stopCapture());

test('base64 chunks arrive as floats at 44.1 kHz', async () => {
  const { onSamples } = await startCapture();
  emitChunk([16_384, -32_768]);

  expect(onSamples).toHaveBeenCalledWith(Float32Array.of(0.5, -1), 44_100);
});

test('iOS records in measurement mode', async () => {
  await startCapture();

  expect(mockAudioManager.setAudioSessionOptions).toHaveBeenCalledWith(
    expect.objectContaining({ iosMode: 'measurement' }),
  );
});

test('a refusal never reaches the recorder, which would throw on Android', async () => {
  mockAudioManager.requestRecordingPermissions.mockResolvedValue('Denied');
  const { onFault } = await startCapture();

  expect(onFault).toHaveBeenCalledWith('denied');
  expect(nativeRecorder.init).not.toHaveBeenCalled();
});

test('no prompt is shown when canPrompt is false', async () => {
  await startCapture(false);

  expect(mockAudioManager.requestRecordingPermissions).not.toHaveBeenCalled();
});

test('stopping during the prompt never starts the recorder', async () => {
  let resolvePrompt;
  mockAudioManager.requestRecordingPermissions.mockReturnValue(
    new Promise((resolve) => (resolvePrompt = resolve)),
  );
  await startCapture();
  stopCapture();
  resolvePrompt('Granted');
  await jest.advanceTimersByTimeAsync(0);

  expect(nativeRecorder.start).not.toHaveBeenCalled();
});

test('stopping releases the recorder and the audio session', async () => {
  await startCapture();
  stopCapture();
  jest.runAllTimers();

  expect(nativeRecorder.stop).toHaveBeenCalledTimes(1);
  expect(mockAudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
});

test('a chunk that arrives after stopping is dropped', async () => {
  const { onSamples } = await startCapture();
  stopCapture();
  emitChunk([1, 2]);

  expect(onSamples).not.toHaveBeenCalled();
});

test('a stream of zeros reports a busy microphone', async () => {
  const { onFault } = await startCapture();
  emitChunk([0, 0]);
  await jest.advanceTimersByTimeAsync(2000);

  expect(onFault).toHaveBeenCalledWith('busy');
});

test('a refused audio session reports a busy microphone', async () => {
  mockAudioManager.setAudioSessionActivity.mockRejectedValueOnce(
    new Error('Insufficient priority'),
  );
  const { onFault } = await startCapture();

  expect(onFault).toHaveBeenCalledWith('busy');
});

test('a device without inputs reports a missing microphone', async () => {
  mockAudioManager.getDevicesInfo.mockResolvedValue({ availableInputs: [] });
  const { onFault } = await startCapture();

  expect(onFault).toHaveBeenCalledWith('missing');
});
