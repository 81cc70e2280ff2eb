export { DeleteAccountPage as default } from '@/pages/DeleteAccountPage';
