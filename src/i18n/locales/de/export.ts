import type { Translation } from '../translation';

export const exportText: Translation<'export'> = {
  title: 'Export',
  settings: { title: 'Exportieren', subtitle: 'Tabelle, komplettes Archiv oder Servicebericht' },
  vehicle: 'Fahrzeug',
  records: 'Einträge',
  noRecords: 'Keine Einträge in diesem Zeitraum',
  counts: {
    vehicles_one: '{{value}} Fahrzeug',
    vehicles_other: '{{value}} Fahrzeuge',
    photos_one: '{{value}} Foto',
    photos_other: '{{value}} Fotos',
  },
  empty: {
    title: 'Noch nichts zu exportieren',
    message: 'Sobald du ein Fahrzeug hast, kannst du hier sein ganzes Serviceheft mitnehmen.',
    action: 'Fahrzeug hinzufügen',
  },
  archive: {
    title: 'Komplettes Archiv',
    message: 'Alles samt Fotos in einer Zip-Datei, die sich verlustfrei wieder importieren lässt.',
    action: 'Archiv exportieren',
    tooLarge: 'Ein Archiv fasst bis zu {{gigabytes}} GB. Exportiere die Fahrzeuge einzeln.',
  },
  csv: {
    title: 'Tabelle',
    message: 'Einträge und Kilometerstände als CSV für Excel, Numbers oder Google Tabellen.',
    action: 'CSV exportieren',
  },
  report: {
    title: 'Servicebericht',
    message: 'Ein PDF für Käufer oder die Werkstatt',
    chooseVehicle: 'Bericht für welches Fahrzeug?',
    intro: 'Ein PDF mit Übersicht, Zustand und allen Einträgen des Fahrzeugs.',
    include: 'Enthalten',
    costs: 'Kosten',
    costsHint: 'Summen, Teile und Arbeit',
    notes: 'Notizen',
    notesHint: 'Genau so, wie du sie geschrieben hast',
    receipts: 'Belege',
    receiptsHint: 'Fotos am Ende des Berichts',
    noReceipts: 'Keine Fotos in diesem Zeitraum',
    priceWarning: {
      notes: 'Preise in deinen Notizen bleiben sichtbar. Schalte Notizen aus, um sie zu verbergen.',
      receipts:
        'Belege und Notizen können weiter Preise zeigen. Schalte sie aus, um alle Preise zu verbergen.',
    },
    limit: {
      records: 'Ein Bericht fasst bis zu {{limit}} Einträge. Wähle einen kürzeren Zeitraum.',
      receipts:
        'Ein Bericht fasst bis zu {{limit}} Belege. Wähle einen kürzeren Zeitraum oder lass sie weg.',
    },
    action: 'PDF teilen',
  },
  task: {
    running: 'Deine Datei wird erstellt',
    failed:
      'Die Datei konnte nicht erstellt werden. Prüfe den freien Speicher deines Handys und versuche es erneut.',
    missingPhotos_one: '{{value}} Foto konnte nicht geladen werden',
    missingPhotos_other: '{{value}} Fotos konnten nicht geladen werden',
    missingPhotosMessage:
      'Fotos von einem anderen Handy brauchen eine Verbindung und müssen von dort hochgeladen sein.',
    shareIncomplete_one: 'Ohne dieses Foto teilen',
    shareIncomplete_other: 'Ohne diese Fotos teilen',
  },
  document: {
    boughtOn: 'Gekauft am {{date}}',
    countedFrom: 'Erfasst ab {{odometer}}',
    score: 'Zustandswert',
    scoreValue: '{{score}} von 100',
    rate: '{{rate}}/{{unit}} seit dem Kauf',
    disclaimer:
      'Von Odoledger aus dem selbst geführten Serviceheft erstellt. Die Angaben wurden nicht unabhängig geprüft.',
    asOf: 'Stand {{date}}',
    item: 'Position',
    status: 'Status',
    lastService: 'Zuletzt',
    nextService: 'Fällig',
    interval: 'Intervall',
    healthNote:
      'Der Status ist aus dem Serviceheft errechnet und ersetzt keine Untersuchung. Allgemeine Richtwerte sind übliche Intervalle, nicht die des Herstellers. Ein Herstellerplan wurde selbst eingetragen.',
    history: 'Serviceverlauf',
    work: 'Arbeiten',
    yearTotal: 'Summe {{year}}',
    previousOwnerNote:
      'Beträge in Klammern hat ein Vorbesitzer bezahlt. Sie sind in keiner Summe enthalten.',
    receipts: 'Belege',
    receipt_one: 'Beleg {{numbers}}',
    receipt_other: 'Belege {{numbers}}',
    receiptMissing: 'Dieses Foto war beim Erstellen des Berichts nicht verfügbar.',
  },
  archiveImport: {
    exportedAt: 'Exportiert: {{date}}',
    photos: 'Fotos',
    nothingNew: 'Dein Serviceheft enthält schon alles aus diesem Archiv.',
    deleted_one: '{{value}} Element, das aus deinem Serviceheft gelöscht wurde, kommt zurück.',
    deleted_other: '{{value}} Elemente, die aus deinem Serviceheft gelöscht wurden, kommen zurück.',
    different_one: '{{value}} Element ist in deinem Serviceheft anders. Deine Version bleibt.',
    different_other:
      '{{value}} Elemente sind in deinem Serviceheft anders. Deine Versionen bleiben.',
    missingPhotos_one: '{{value}} Foto war beim Erstellen dieses Archivs nicht verfügbar.',
    missingPhotos_other: '{{value}} Fotos waren beim Erstellen dieses Archivs nicht verfügbar.',
    adoptsCurrency: 'Deine Währung wechselt zu der des Archivs: {{currency}}.',
    action: 'Archiv importieren',
  },
};
