export { FleetOdometersPage as default } from '@/pages/FleetOdometersPage';
