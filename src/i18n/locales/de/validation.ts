import type { Translation } from '../translation';

export const validation: Translation<'validation'> = {
  required: 'Bitte ausfüllen',
  tooLong: 'Höchstens {{limit}} Zeichen',
  amount: {
    empty: 'Gib einen Betrag ein',
    invalid: 'Gib einen Betrag wie {{example}} ein',
    negative: 'Ein Betrag kann nicht negativ sein',
    tooManyDecimals: 'Höchstens 2 Nachkommastellen und kein Tausenderpunkt',
    tooLarge: 'Möglich sind höchstens {{limit}}',
  },
  integer: {
    empty: 'Gib eine Zahl ein',
    invalid: 'Verwende nur Ziffern',
    negative: 'Gib mindestens {{minimum}} ein',
    notInteger: 'Gib eine ganze Zahl ein',
    tooLarge: 'Möglich sind höchstens {{maximum}}',
  },
  date: {
    empty: 'Gib ein Datum ein',
    invalid: 'Gib ein Datum wie {{example}} ein',
    future: 'Das Datum liegt in der Zukunft',
    beforeStart: 'Das liegt vor dem Startdatum',
  },
  dateField: {
    placeholder: { day: 'TT', month: 'MM', year: 'JJJJ' },
    openCalendar: 'Im Kalender wählen: {{label}}',
  },
  odometerWarning: {
    title: {
      belowEarlier: 'Niedriger als ein früherer Stand',
      aboveLater: 'Höher als ein späterer Stand',
      largeJump: 'Das ist ein großer Sprung',
    },
    message: {
      belowEarlier: 'Du hast {{value}} eingegeben, aber am {{date}} waren es schon {{reference}}.',
      aboveLater: 'Du hast {{value}} eingegeben, aber am {{date}} waren es erst {{reference}}.',
      largeJump:
        'Du hast {{value}} eingegeben. Das sind {{difference}} mehr als die {{reference}} am {{date}}.',
    },
    confirm: 'Trotzdem speichern',
    cancel: 'Korrigieren',
  },
};
