// A browser manages the audio session and its interruptions itself.

export function holdAudioSession(): Promise<void> {
  return Promise.resolve();
}

export function watchInterruptions(): void {}
