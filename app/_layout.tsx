export { RenderErrorScreen as ErrorBoundary } from '../src/screens/failures/RenderErrorScreen';
export { RootLayout as default } from '../src/shell/RootLayout';

/** A screen opened by a link still has the tabs under it. */
export const unstable_settings = { anchor: '(tabs)' };
