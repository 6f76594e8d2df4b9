export * from './lesson-report';
