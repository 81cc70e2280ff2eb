import type { Translation } from '../translation';

export const legal: Translation<'legal'> = {
  about: {
    title: 'Über die App',
    tagline: 'Ein Serviceheft, das dir sagt, was dein Auto kostet und was als Nächstes ansteht.',
    version: 'Version {{version}}',
    principles: {
      offline: {
        title: 'Funktioniert ohne Empfang',
        body: 'Dein Serviceheft liegt auf diesem Handy und wird gesichert, sobald du online bist.',
      },
      private: {
        title: 'Keine Werbung, kein Tracking',
        body: 'Deine Daten werden nie verkauft, und die App liest nie deinen Standort.',
      },
      portable: {
        title: 'Jederzeit zum Mitnehmen',
        body: 'Export und Sicherung sind kostenlos, mit oder ohne PRO.',
      },
    },
    links: 'Hilfe und Rechtliches',
  },
  privacy: {
    title: 'Datenschutz',
    summary:
      'Odoledger zeigt keine Werbung, enthält kein Tracking und verkauft deine Daten nie. Hier steht, was wo gespeichert wird und wie du es löschst.',
    sections: {
      phone: {
        title: 'Auf deinem Handy',
        body: 'Deine Fahrzeuge, Einträge, Kilometerstände, Intervalle und Fotos liegen im privaten Speicher der App. Nach dem Abmelden bleiben sie dort bis zu deiner nächsten Anmeldung; ein anderes Konto auf deinem Handy sieht sie nicht. Erinnerungen und das Widget werden auf dem Handy berechnet.',
      },
      backup: {
        title: 'In deiner Sicherung',
        body: 'Dasselbe Serviceheft, seine Fotos und deine Währung werden über eine verschlüsselte Verbindung in dein Konto kopiert, damit mit einem verlorenen Handy nichts verloren geht. Die Sicherung ist nicht Ende-zu-Ende-verschlüsselt: Wer den Server betreibt, kann sie technisch lesen.',
      },
      account: {
        title: 'In deinem Konto',
        body: 'Der Server speichert deine E-Mail-Adresse, ob du PRO hast, sowie Name und letzte Aktivität jedes angemeldeten Handys. Ein Passwort wird nur als Hash gespeichert. Name, Telefonnummer und Heimatregion werden nur gespeichert, wenn du sie eingibst. Deine Adresse dient dazu, dir Codes zu senden und wiederholte Anmeldeversuche zu begrenzen.',
      },
      photos: {
        title: 'Kamera und Fotos',
        body: 'Die App sieht nur die Fotos, die du für einen Eintrag aufnimmst oder auswählst. Standort- und Kameradaten werden vor dem Speichern entfernt. Die App liest nie deinen Standort oder deine Kontakte.',
      },
      sharing: {
        title: 'Wer sonst etwas sieht',
        body: 'Codes laufen über den Mailanbieter des Serverbetreibers. Ein Export oder Bericht verlässt die App nur, wenn du ihn teilst, und geht dorthin, wohin du ihn sendest.',
      },
      deletion: {
        title: 'Export und Löschung',
        body: 'Du kannst dein ganzes Serviceheft jederzeit in den Einstellungen exportieren. Ein gelöschter Eintrag bleibt 30 Tage in der Sicherung wiederherstellbar, oder solange er zur Prüfung aufgeführt ist. Hatte er ein nie hochgeladenes Foto, behält dein Handy es ebenso lange. Ein Foto, das du aus einem Eintrag entfernst, lässt sich nicht wiederherstellen. Wenn du dein Konto löschst, werden seine Daten vom Server und von dem Handy entfernt, auf dem du es löschst. Auf jedem anderen Handy löschst du die Kopie, indem du die App entfernst.',
      },
    },
  },
  terms: {
    title: 'Nutzungsbedingungen',
    summary: 'Diese Bedingungen gelten, wenn du die App Odoledger und ihre Sicherung nutzt.',
    sections: {
      ownership: {
        title: 'Dein Serviceheft gehört dir',
        body: 'Du behältst alle Rechte an deinen Eingaben. Du erlaubst dem Dienst nur, sie zu speichern und zu kopieren, um sie zu sichern und auf deinen Handys anzuzeigen.',
      },
      guidance: {
        title: 'Richtwerte ersetzen keine Inspektion',
        body: 'Bewertungen, Fälligkeiten und Kosten werden aus deinen Eingaben berechnet. Als allgemeine Richtwerte gekennzeichnete Intervalle sind übliche Werte und nicht der Wartungsplan deines Herstellers. Die App kann nicht beurteilen, ob ein Fahrzeug sicher ist: Halte dich an das Handbuch und frag eine Fachwerkstatt.',
      },
      account: {
        title: 'Dein Konto',
        body: 'Wer deine E-Mails lesen kann, kann sich als du anmelden. Schütze deshalb dein Postfach. Lade nur hoch, was du speichern darfst, und nutze den Dienst nicht, um ihm oder anderen zu schaden.',
      },
      pro: {
        title: 'PRO',
        body: 'PRO ergänzt Analysen und den Vergleich. Wird es über einen App-Store verkauft, siehst du Preis, Laufzeit und Verlängerung vor dem Kauf und kündigst in diesem Store. Endet PRO, werden diese Ansichten ausgeblendet; deine Daten bleiben erhalten.',
      },
      availability: {
        title: 'Verfügbarkeit',
        body: 'Die Sicherung kann zeitweise nicht erreichbar sein, und dein Handy kann eine Erinnerung verzögern. Bewahre einen Export der Einträge auf, die du nicht verlieren darfst. Deine gesetzlichen Verbraucherrechte bleiben unberührt.',
      },
      ending: {
        title: 'Beenden',
        body: 'Du kannst dein Konto jederzeit in den Einstellungen löschen. Ein Abo in einem App-Store wird dadurch nicht gekündigt.',
      },
    },
  },
  support: {
    title: 'Hilfe',
    summary: 'Antworten auf die häufigsten Fragen.',
    contact: 'E-Mail an den Support',
    contactSubject: 'Odoledger {{version}}',
    noMailApp: 'Es hat sich keine Mail-App geöffnet. Schreib an {{email}}.',
    sections: {
      code: {
        title: 'Mein Code ist nicht angekommen',
        body: 'Prüfe die Adresse auf Tippfehler und sieh im Spam-Ordner nach. Ein Code gilt zehn Minuten, nur der neueste zählt, und du kannst fünf pro Stunde anfordern.',
      },
      newPhone: {
        title: 'Wie ziehe ich auf ein neues Handy um?',
        body: 'Prüfe in den Einstellungen, ob das alte Handy gesichert ist, und melde dich dann auf dem neuen mit derselben E-Mail-Adresse an. Ein verlorenes Handy meldest du unter Einstellungen, Konto ab.',
      },
      cost: {
        title: 'Wie werden die Kosten pro km oder Meile berechnet?',
        body: 'Deine Ausgaben aus allen Einträgen des Fahrzeugs werden durch die Strecke seit dem Kauf geteilt. Ein Strich heißt, dass es noch keine Strecke gibt: Aktualisiere den Kilometerstand.',
      },
      unknown: {
        title: 'Warum ist ein Wartungspunkt „Unbekannt“?',
        body: 'Es gibt noch keinen Eintrag dazu. Öffne den Punkt und gib an, wann er zuletzt erledigt wurde. Der Monat genügt.',
      },
      reminders: {
        title: 'Warum kam keine Erinnerung?',
        body: 'Erinnerungen müssen in den Einstellungen eingeschaltet und auf deinem Handy erlaubt sein. Erinnerungen nach Strecke brauchen außerdem einen aktuellen Kilometerstand.',
      },
    },
  },
  licenses: {
    title: 'Open-Source-Lizenzen',
    summary: 'Odoledger nutzt diese Pakete. Tippe auf eines, um seine Lizenz zu lesen.',
  },
};
