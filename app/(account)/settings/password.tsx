export { PasswordPage as default } from '@/pages/PasswordPage';
