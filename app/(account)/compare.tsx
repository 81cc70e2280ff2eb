export { ComparePage as default } from '@/pages/ComparePage';
