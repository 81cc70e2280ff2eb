export { ImportPage as default } from '@/pages/ImportPage';
