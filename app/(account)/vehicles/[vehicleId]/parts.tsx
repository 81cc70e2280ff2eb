export { PartTimelinePage as default } from '@/pages/PartTimelinePage';
