export { CurrencyPage as default } from '@/pages/CurrencyPage';
