import type { Settings } from '../records';
import type { Streaks } from './streaks';

const MILESTONES = [3, 7, 14, 30, 50, 100, 200, 365] as const;

export type Milestone = (typeof MILESTONES)[number];

type MilestoneSettings = Pick<Settings, 'lastMilestoneShown' | 'lastMilestoneStartDay'>;

/** A streak breaks while the app is closed, so the reset to 0 is derived instead of written. */
function getLastMilestoneShown(streaks: Streaks, settings: MilestoneSettings): number {
  return streaks.currentStartDay > settings.lastMilestoneStartDay ? 0 : settings.lastMilestoneShown;
}

/** Returns the milestone to celebrate for a save that changed `before` into `after`. */
export function findReachedMilestone(
  before: Streaks,
  after: Streaks,
  settings: MilestoneSettings,
): Milestone | undefined {
  const threshold = Math.max(before.current, getLastMilestoneShown(after, settings));
  return MILESTONES.find((milestone) => milestone === after.current && milestone > threshold);
}

export function findNextMilestone(streakLength: number): Milestone | undefined {
  return MILESTONES.find((milestone) => milestone > streakLength);
}
