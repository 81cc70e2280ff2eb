export { RecordFormPage as default } from '@/pages/RecordFormPage';
