export { RootLayout as default, RootErrorBoundary as ErrorBoundary } from '../features/shell';

/** A screen opened by a link or a notification has the tabs below it. */
export const unstable_settings = { anchor: '(tabs)' };
