import type { Translation } from '../translation';

export const analytics: Translation<'analytics'> = {
  title: 'Analyse',
  perUnit: { mi: 'pro Meile', km: 'pro km' },
  repairWorth: {
    title: 'Lohnt sich Reparieren?',
    verdict: {
      keep: 'Behalten lohnt sich',
      watch: 'Beobachten',
      replace: 'Ersatz erwägen',
      steady: 'Kosten stabil',
      rising: 'Kosten steigen',
      history: 'Zu wenig Verlauf',
      distance: 'Zu wenig Strecke',
    },
    zone: {
      keep: 'Behalten',
      watch: 'Beobachten',
      replace: 'Ersetzen',
      steady: 'Stabil',
      rising: 'Steigend',
    },
    sentence: {
      replacement:
        'Reparaturen kosteten zuletzt <bold>{{monthlyRepairs}} im Monat</bold>, das sind <bold>{{percent}}</bold> einer Rate von {{payment}} für ein anderes Auto.',
      trend:
        'Die letzten 12 Monate kosteten <bold>{{recent}} {{perUnit}}</bold>, das sind <bold>{{percent}}</bold> der {{earlier}} davor.',
    },
    arithmetic: {
      replacement: '{{repairs}} für Reparaturen und Teile ÷ (12 × {{payment}})',
      trend: '{{recent}}, gegenüber {{earlier}}',
    },
    decisiveBill:
      'Eine Rechnung entscheidet: Ohne die {{amount}} vom {{date}} hieße es „{{verdict}}“.',
    missing: {
      history: 'Ob die Kosten steigen, zeigt sich nach {{monthCount}} Monaten mit Einträgen.',
      distance:
        'Ob die Kosten steigen, zeigt sich erst mit Kilometerständen aus den letzten 12 Monaten und aus der Zeit davor.',
    },
  },
  replacementCost: {
    prompt: 'Rate für ein anderes Auto angeben',
    promptReason: 'Für das Urteil: behalten oder ersetzen',
    row: 'Rate für ein anderes Auto',
    monthly: '{{amount}} im Monat',
    title: 'Was würde ein anderes Auto kosten?',
    explanation:
      'Gib die Kredit- oder Leasingrate samt Mehrkosten der Versicherung an. Zwölf Raten werden mit deinen Reparaturen und Ersatzteilen der letzten 12 Monate verglichen.',
    label: 'Kosten pro Monat',
    zero: 'Gib einen Betrag über null ein.',
  },
  cumulative: {
    title: 'Kosten insgesamt',
    through: 'Bis {{date}}',
    empty: 'Die Kurve beginnt mit deinem ersten bezahlten Eintrag.',
  },
  recurring: {
    title: 'Wiederkehrend',
    categoryWindow: 'Letzte 12 Monate',
    repairs: 'Mehrfach repariert',
    repairWindow: 'Letzte 3 Jahre',
    count: '{{total}}-mal',
    routineCount: 'Routine · {{total}}-mal',
    none: 'Nichts wiederholt sich',
    rule: 'Eine Kategorie erscheint hier ab 3 Einträgen in 12 Monaten.',
    openHistory: 'Alle im Verlauf anzeigen',
  },
  expected: {
    title: 'Nächste 12 Monate',
    total: 'Erwartete Arbeiten',
    basis: 'Geschätzt nach dem jeweils letzten Preis',
    unpriced_one: 'Geschätzt, ohne 1 Arbeit mit unbekanntem Preis',
    unpriced_other: 'Geschätzt, ohne {{count}} Arbeiten mit unbekanntem Preis',
    none: 'Voraussichtlich wird nichts Erfasstes fällig.',
    dueNow: 'Jetzt fällig',
    dueAround: 'Etwa {{month}}',
    timing_one: '{{timing}}',
    timing_other: '{{timing}} · {{count}}-mal',
    noPrice: 'Noch kein Preis',
    lastPrice_one: 'Zuletzt {{amount}}, {{month}}',
    lastPrice_other: 'Zuletzt 1/{{count}} von {{amount}}, {{month}}',
    unforecast_one: '1 Punkt fehlt. Er braucht eine letzte Wartung oder mehr Kilometerstände.',
    unforecast_other:
      '{{count}} Punkte fehlen. Sie brauchen eine letzte Wartung oder mehr Kilometerstände.',
  },
  trends: {
    title: 'Trends',
    costPer: { mi: 'Kosten pro Meile, gleitendes Jahr', km: 'Kosten pro km, gleitendes Jahr' },
    window: '{{spend}} ÷ {{distance}}\n{{startDate}} – {{endDate}}',
    empty: 'Der Trend beginnt nach {{monthCount}} Monaten mit Einträgen und Kilometerständen.',
  },
  compare: {
    title: 'Vergleich',
    open: 'Fahrzeuge vergleichen',
    spend: 'Ausgaben',
    costPer: { mi: 'Pro Meile', km: 'Pro km' },
    score: 'Zustand',
    best: 'Top',
    sold: 'Verkauft',
    tied: '{{name}} und {{total}} weitere',
    leader: {
      spend: 'Geringste Ausgaben',
      mi: 'Am günstigsten pro Meile',
      km: 'Am günstigsten pro km',
      score: 'Bester Zustand',
    },
    sort: {
      inactive: 'Sortieren nach {{label}}',
      ascending: '{{label}}, niedrigste zuerst',
      descending: '{{label}}, höchste zuerst',
    },
    filter: {
      title: 'Fahrzeuge im Vergleich',
      all: 'Alle {{total}} Fahrzeuge',
      some: '{{selectedCount}} von {{total}} Fahrzeugen',
      tooFew: 'Wähle mindestens zwei Fahrzeuge',
      reset: 'Alle vergleichen',
    },
    footnote: 'Ausgaben und Strecke gelten für den gewählten Zeitraum, der Zustand für heute.',
    empty: {
      title: 'Zum Vergleichen braucht es zwei',
      message:
        'Füge ein weiteres Fahrzeug hinzu, um zu sehen, welches günstiger fährt. Verkaufte zählen auch.',
    },
  },
};
