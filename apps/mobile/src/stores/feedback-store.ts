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
  dismissToast: () => void;
  showMilestone: (milestone: Milestone) => void;
  dismissMilestone: () => void;
}

export function createFeedbackStore(): FeedbackStore {
  const state = createStore<FeedbackState>(() => ({ toast: null, milestone: null }));
  return {
    state,
    showToast: (toast) => state.setState({ toast }),
    dismissToast: () => state.setState({ toast: null }),
    showMilestone: (milestone) => state.setState({ milestone, toast: null }),
    dismissMilestone: () => state.setState({ milestone: null }),
  };
}
