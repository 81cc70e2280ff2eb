import type { Translation } from '../translation';

export const widget: Translation<'widget'> = {
  noVehicle: {
    title: 'Fahrzeug hinzufügen',
    message: 'Hier stehen dann Zustand und nächster Service.',
  },
  signedOut: 'Melde dich an, um den Zustand deines Fahrzeugs zu sehen.',
};
