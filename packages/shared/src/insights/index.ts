export * from './chart-axis';
export * from './insights';
export * from './periods';
export * from './totals';
