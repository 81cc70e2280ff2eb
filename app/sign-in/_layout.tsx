export { SignInLayout as default } from '@/root/SignInLayout';

export const unstable_settings = { anchor: 'index' };
