export { DuePage as default } from '@/pages/DuePage';
