export { GaragePage as default } from '@/pages/GaragePage';
