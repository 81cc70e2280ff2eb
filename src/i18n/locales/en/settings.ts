export const settings = {
  title: 'Settings',
  account: 'Account',
  preferences: 'Preferences',
  followPhone: 'System',
  currency: {
    title: 'Currency',
    search: 'Name, code or country',
    noResults: 'No currency found',
    noResultsHint: 'Try its three-letter code, such as EUR.',
    confirmTitle: 'Switch to {{currency}}?',
    confirmMessage:
      'Nothing is converted. An amount of {{before}} will read {{after}}, in every record and on all your phones.',
    confirm: 'Switch currency',
  },
  unit: {
    title: 'Distance unit',
    hint: 'For new vehicles and for figures across vehicles. Each vehicle keeps its own unit.',
  },
  theme: { title: 'Theme', light: 'Light', dark: 'Dark' },
  language: { title: 'Language', en: 'English', de: 'Deutsch' },
} as const;
