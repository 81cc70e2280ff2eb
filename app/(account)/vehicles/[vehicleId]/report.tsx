export { ReportPage as default } from '@/pages/ReportPage';
