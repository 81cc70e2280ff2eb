export { EditVehiclePage as default } from '@/pages/EditVehiclePage';
