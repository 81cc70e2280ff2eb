import type { Translation } from '../translation';

export const photos: Translation<'photos'> = {
  title: 'Fotos',
  position: 'Foto {{number}} von {{total}}',
  marker: 'Mit Fotos',
  form: {
    add: 'Fotos hinzufügen',
    camera: 'Foto aufnehmen',
    library: 'Aus der Galerie wählen',
    remove: 'Foto {{number}} entfernen',
    adding: 'Foto wird hinzugefügt',
    count: '{{value}} von {{maximum}} Fotos',
  },
  problem: {
    cameraDenied:
      'Odoledger darf die Kamera nicht verwenden. Erlaube es in den Einstellungen deines Handys oder speichere den Eintrag ohne Fotos.',
    libraryDenied:
      'Odoledger darf deine Fotos nicht öffnen. Erlaube es in den Einstellungen deines Handys oder speichere den Eintrag ohne Fotos.',
    pickerFailed:
      'Kamera oder Galerie ließ sich nicht öffnen. Du kannst den Eintrag trotzdem speichern.',
    unreadable:
      'Ein Foto war nicht lesbar und wurde ausgelassen. Versuche es erneut oder wähle ein anderes.',
    storage: 'Ein Foto ließ sich nicht speichern. Gib Speicherplatz frei und füge es erneut hinzu.',
    limit: 'Ein Eintrag fasst bis zu {{maximum}} Fotos. Die übrigen wurden ausgelassen.',
  },
  state: {
    pending: 'Ausstehend',
    uploaded: 'Gesichert',
    failed: 'Fehler',
    onOtherPhone: 'Erwartet',
    missing: 'Fehlt',
  },
  hint: {
    pending:
      'Ausstehende Fotos liegen auf diesem Handy und werden hochgeladen, sobald es online ist.',
    paused:
      'Die Sicherung ist pausiert. Ausstehende Fotos bleiben auf diesem Handy, bis du sie wieder einschaltest.',
    onOtherPhone: 'Erwartete Fotos erscheinen, sobald das andere Handy sie hochgeladen hat.',
  },
  upload: {
    pending_one: '1 Foto wartet aufs Hochladen',
    pending_other: '{{value}} Fotos warten aufs Hochladen',
    failed_one: '1 Foto wurde nicht hochgeladen',
    failed_other: '{{value}} Fotos wurden nicht hochgeladen',
    retry: 'Erneut hochladen',
    signOutWarning_one:
      '1 Foto ist noch nicht hochgeladen. Es bleibt nur auf diesem Handy, bis du dich hier wieder anmeldest.',
    signOutWarning_other:
      '{{value}} Fotos sind noch nicht hochgeladen. Sie bleiben nur auf diesem Handy, bis du dich hier wieder anmeldest.',
  },
  failure: {
    connection: 'Der Server war nicht erreichbar. Deine Fotos sind auf diesem Handy gespeichert.',
    quota:
      'Der Fotospeicher deines Kontos ist voll. Entferne Fotos, die du nicht mehr brauchst, und versuche es erneut.',
    refused:
      'Der Server hat das Hochladen abgelehnt. Deine Fotos sind auf diesem Handy gespeichert.',
    fileMissing:
      'Die Datei ist nicht mehr auf diesem Handy. Bearbeite den Eintrag, um sie zu entfernen oder zu ersetzen.',
  },
  gallery: {
    zoomHint: 'Zum Zoomen aufziehen oder doppeltippen',
    missing: {
      title: 'Dieses Foto ist nicht verfügbar',
      message:
        'Es liegt weder auf diesem Handy noch in deiner Sicherung. Ein Foto von einem anderen Handy erscheint, sobald es dort hochgeladen wurde.',
    },
    downloadFailed: {
      title: 'Dieses Foto ließ sich nicht laden',
      message: 'Prüfe deine Verbindung und den freien Speicherplatz auf diesem Handy.',
    },
  },
};
