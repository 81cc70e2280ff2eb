export { SessionsPage as default } from '@/pages/SessionsPage';
