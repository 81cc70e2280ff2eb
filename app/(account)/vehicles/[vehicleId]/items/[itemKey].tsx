export { ItemGuidePage as default } from '@/pages/ItemGuidePage';
