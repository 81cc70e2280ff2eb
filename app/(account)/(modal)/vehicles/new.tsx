export { NewVehiclePage as default } from '@/pages/NewVehiclePage';
