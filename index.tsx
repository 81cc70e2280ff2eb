import { registerApp } from '@/root/registerApp';
import { createServerBilling } from '@/services/billing/serverBilling';
import { createDeviceServices } from '@/services/deviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (apiUrl === undefined) throw new Error('EXPO_PUBLIC_API_URL must be set at build time.');

registerApp(createDeviceServices(apiUrl, createServerBilling));
