import { createStore } from 'zustand/vanilla';

import type { AppLifecycle } from '../../src/device';

export class FakeLifecycle implements AppLifecycle {
  private readonly state = createStore(() => ({ isForeground: true }));

  isForeground() {
    return this.state.getState().isForeground;
  }

  subscribe(listener: () => void) {
    return this.state.subscribe(listener);
  }

  setForeground(isForeground: boolean) {
    this.state.setState({ isForeground });
  }
}
