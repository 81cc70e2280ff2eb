export const widget = {
  noVehicle: { title: 'Add a vehicle', message: 'Its score and next service will show here.' },
  signedOut: 'Sign in to see your vehicle’s health.',
} as const;
