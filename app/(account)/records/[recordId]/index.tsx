export { RecordDetailPage as default } from '@/pages/RecordDetailPage';
