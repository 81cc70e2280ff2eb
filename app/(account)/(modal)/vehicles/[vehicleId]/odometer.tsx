export { OdometerPage as default } from '@/pages/OdometerPage';
