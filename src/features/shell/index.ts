export { RootErrorBoundary } from './FailureScreen';
export { RootLayout } from './RootLayout';
export { TabsLayout } from './TabsLayout';
