export * from './area-catalog';
export * from './history';
export * from './milestones';
export * from './month-cache';
export * from './progress';
export * from './streaks';
