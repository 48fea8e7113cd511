export { ErrorScreen as ErrorBoundary } from '@/composition/components/fallback-screens';
export { RootLayout as default } from '@/composition/components/root-layout';

/** Puts the tabs under a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };
