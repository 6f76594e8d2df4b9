export { RootStack as default } from '@/components/navigation/RootStack';
export { ErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen';

// Puts the tabs under any screen that a link or a reload opens directly.
export const unstable_settings = { anchor: '(tabs)' };
