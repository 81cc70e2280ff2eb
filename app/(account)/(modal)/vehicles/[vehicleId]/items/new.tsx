export { NewItemPage as default } from '@/pages/NewItemPage';
