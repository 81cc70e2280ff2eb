export { LicensesPage as default } from '@/pages/LicensesPage';
