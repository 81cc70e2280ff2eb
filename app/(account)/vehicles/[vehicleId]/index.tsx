export { OverviewPage as default } from '@/pages/OverviewPage';
