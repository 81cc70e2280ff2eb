export { ErrorPage as ErrorBoundary } from '@/pages/ErrorPage';
export { RootLayout as default } from '@/root/RootLayout';
