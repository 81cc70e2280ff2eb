export { ReviewPage as default } from '@/pages/ReviewPage';
