export { PaywallPage as default } from '@/pages/PaywallPage';
