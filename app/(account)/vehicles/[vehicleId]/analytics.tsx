export { AnalyticsPage as default } from '@/pages/AnalyticsPage';
