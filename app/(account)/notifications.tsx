export { NotificationsPage as default } from '@/pages/NotificationsPage';
