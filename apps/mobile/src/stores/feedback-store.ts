import type { Milestone } from '@upbow/shared/practice';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  message: string;
  tone: 'success' | 'danger';
  action?: { label: string; onPress: () => void };
}

interface FeedbackState {
  toast: Toast | null;
  milestone: Milestone | null;
}

export interface FeedbackStore {
  state: StoreApi<FeedbackState>;
  showToast: (toast: Toast) => void;
  /** Extends the toast's timeout while its action has the keyboard focus. */
  holdToast: () => void;
  releaseToast: () => void;
  dismissToast: () => void;
  showMilestone: (milestone: Milestone) => void;
  dismissMilestone: () => void;
}

const SHORT_TOAST_MS = 4000;
const LONG_TOAST_MS = 7000;
const FOCUSED_TOAST_MS = 60_000;

export function createFeedbackStore(): FeedbackStore {
  const state = createStore<FeedbackState>(() => ({ toast: null, milestone: null }));
  let toastTimeout: ReturnType<typeof setTimeout> | undefined;
  const dismissToast = (): void => state.setState({ toast: null });

  function scheduleDismissal(delayMs: number): void {
    clearTimeout(toastTimeout);
    toastTimeout = setTimeout(dismissToast, delayMs);
  }

  return {
    state,
    showToast(toast) {
      const needsAttention = toast.action !== undefined || toast.tone === 'danger';
      scheduleDismissal(needsAttention ? LONG_TOAST_MS : SHORT_TOAST_MS);
      state.setState({ toast });
    },
    holdToast: () => scheduleDismissal(FOCUSED_TOAST_MS),
    releaseToast: () => scheduleDismissal(SHORT_TOAST_MS),
    dismissToast,
    showMilestone: (milestone) => state.setState({ milestone, toast: null }),
    dismissMilestone: () => state.setState({ milestone: null }),
  };
}
