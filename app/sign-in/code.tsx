export { SignInCodePage as default } from '@/pages/SignInCodePage';
