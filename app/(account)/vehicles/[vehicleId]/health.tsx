export { VehicleHealthPage as default } from '@/pages/VehicleHealthPage';
