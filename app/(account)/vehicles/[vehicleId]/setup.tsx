export { HealthSetupPage as default } from '@/pages/HealthSetupPage';
