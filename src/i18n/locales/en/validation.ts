export const validation = {
  required: 'Fill this in',
  tooLong: 'Use at most {{limit}} characters',
  amount: {
    empty: 'Enter an amount',
    invalid: 'Enter an amount like {{example}}',
    negative: 'An amount cannot be negative',
    tooManyDecimals: 'Use at most 2 decimals, and no separator for thousands',
    tooLarge: 'The most you can enter is {{limit}}',
  },
  integer: {
    empty: 'Enter a number',
    invalid: 'Use digits only',
    negative: 'Enter {{minimum}} or more',
    notInteger: 'Enter a whole number',
    tooLarge: 'The most you can enter is {{maximum}}',
  },
  date: {
    empty: 'Enter a date',
    invalid: 'Enter a date like {{example}}',
    future: 'This date is in the future',
    beforeStart: 'This is before the start date',
  },
  dateField: {
    placeholder: { day: 'DD', month: 'MM', year: 'YYYY' },
    openCalendar: 'Pick from the calendar: {{label}}',
  },
  odometerWarning: {
    title: {
      belowEarlier: 'Lower than an earlier reading',
      aboveLater: 'Higher than a later reading',
      largeJump: 'That is a big jump',
    },
    message: {
      belowEarlier:
        'You entered {{value}}, but the odometer already showed {{reference}} on {{date}}.',
      aboveLater: 'You entered {{value}}, but the odometer only showed {{reference}} on {{date}}.',
      largeJump:
        'You entered {{value}}. That is {{difference}} more than the {{reference}} on {{date}}.',
    },
    confirm: 'Save anyway',
    cancel: 'Correct it',
  },
} as const;
