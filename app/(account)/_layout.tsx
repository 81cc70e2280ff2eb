export { AccountLayout as default } from '@/root/AccountLayout';

/** Puts the Garage beneath a screen that a link opens. */
export const unstable_settings = { anchor: 'index' };
