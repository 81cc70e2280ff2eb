import type { Translation } from '../translation';

export const guide: Translation<'guide'> = {
  oil: {
    when: 'Wechsle Öl und Ölfilter nach dieser Strecke oder Zeit, je nachdem, was zuerst eintritt. Bei viel Kurzstrecke, Anhängerbetrieb, Leerlauf oder Staub lieber früher.',
    why: 'Öl trennt die bewegten Teile im Motor und führt Wärme und Ruß ab. Es altert auch im Stand, und altes Öl bildet Schlamm, der den Motor zerstören kann.',
    signs:
      'Sinkender Stand am Peilstab oder Tickern nach dem Kaltstart. Leuchtet die rote Öldruckwarnung, halte an und stell den Motor ab.',
  },
  brakes: {
    when: 'Lass Beläge und Scheiben spätestens nach dieser Strecke messen und an der Verschleißgrenze achsweise ersetzen. Stadtverkehr und Berge verkürzen ihre Lebensdauer.',
    why: 'Dünne Beläge überhitzen schneller, und abgefahrene fressen sich in die Scheiben. Der Bremsweg wird länger, und aus einer kleinen Reparatur wird eine große.',
    signs:
      'Quietschen, Schleifen, einseitiges Ziehen oder ein pulsierendes Pedal. Ist das Pedal weich oder sinkt es ab, lass es vor der Weiterfahrt prüfen.',
  },
  electric_brakes: {
    when: 'Lass spätestens nach dieser Strecke Beläge und Scheiben messen und die Bremssättel reinigen. Meist bremst der Motor, daher halten die Beläge oft deutlich länger.',
    why: 'Selten genutzte Bremsen rosten und klemmen, bevor sie verschleißen. Bei einer Notbremsung brauchst du aber ihre volle Wirkung.',
    signs:
      'Schleifen, das nach einigen kräftigen Bremsungen bleibt, Rostringe auf den Scheiben oder ein Rad, das heißer ist als die anderen.',
  },
  tires: {
    when: 'Ersetze Reifen, wenn das Profil sich den Verschleißmarken nähert oder sie dieses Alter erreichen. Die letzten vier Ziffern der DOT-Nummer nennen Woche und Jahr der Herstellung.',
    why: 'Flaches Profil verdrängt kaum Wasser, daher lässt die Haftung bei Nässe lange vor dem gesetzlichen Minimum nach. Gummi wird außerdem mit den Jahren hart und rissig.',
    signs:
      'Risse, Beulen, ungleichmäßiger Abrieb, Vibrationen bei hohem Tempo oder ständiger Druckverlust.',
  },
  battery: {
    when: 'Lass die 12-Volt-Batterie ab dem dritten Jahr jährlich testen und ersetze sie, wenn sie schwach ist. Hitze, Kurzstrecken und lange Standzeiten setzen ihr zu.',
    why: 'Eine Batterie verliert langsam Kapazität und fällt dann plötzlich aus, oft am ersten kalten Morgen. Ein rechtzeitiger Tausch kostet weniger als die Pannenhilfe.',
    signs:
      'Träger Anlasser, dunkler werdendes Licht beim Starten, ausbleibendes Start-Stopp oder weiße Krusten an den Polen.',
  },
  electric_battery: {
    when: 'Gemeint ist die kleine 12-Volt-Batterie, nicht der Antriebsakku. Lass sie ab dem dritten Jahr jährlich testen und ersetze sie, wenn sie schwach ist.',
    why: 'Sie versorgt die Schlösser und die Steuergeräte, die den Antriebsakku zuschalten. Ist sie leer, startet das Auto auch voll geladen nicht.',
    signs: 'Eine 12-Volt-Warnung, wahllose Fehlermeldungen beim Start oder träge Schlösser.',
  },
  suspension: {
    when: 'Lass Stoßdämpfer, Federn, Lager und Gelenke spätestens nach dieser Strecke prüfen und Verschlissenes ersetzen. Bei schlechten Straßen und schwerer Ladung früher.',
    why: 'Das Fahrwerk hält die Reifen auf der Straße. Es lässt unmerklich nach, während der Bremsweg wächst und die Reifen ungleichmäßig abfahren.',
    signs:
      'Poltern auf Unebenheiten, Nachschwingen nach Bodenwellen, schwammige Lenkung oder Öl am Stoßdämpfer.',
  },
  air_filter: {
    when: 'Wechsle den Motorluftfilter nach dieser Strecke oder Zeit, auf staubigen Straßen früher. Der Innenraumfilter ist ein eigenes Teil.',
    why: 'Er hält Schmutz vom Motor fern. Ein verstopfter Filter kostet Leistung, ein gerissener lässt Staub durch, der die Zylinder verschleißt.',
    signs: 'Zähe Beschleunigung oder Filterfalten, die dunkel, feucht oder voller Laub sind.',
  },
  electric_air_filter: {
    when: 'Ein Elektroauto hat keinen Motorluftfilter. Nutze diesen Punkt für den Innenraumfilter und wechsle ihn nach dieser Strecke oder Zeit, bei schlechter Luft früher.',
    why: 'Er hält Staub und Pollen aus dem Innenraum fern. Ist er verstopft, arbeitet das Gebläse schwerer und die Scheiben werden langsamer frei.',
    signs: 'Schwacher Luftstrom, muffiger Geruch oder schnell beschlagende Scheiben.',
  },
  coolant: {
    when: 'Wechsle das Kühlmittel nach dieser Zeit und nimm die Sorte aus deinem Handbuch. Prüfe ab und zu den Stand und öffne den Deckel nur, wenn alles kalt ist.',
    why: 'Kühlmittel führt Wärme ab und schützt vor Frost und Korrosion. Seine Zusätze verbrauchen sich, danach greift Korrosion Pumpe und Kühler an.',
    signs:
      'Sinkender Stand, süßlicher Geruch oder rostige Flüssigkeit. Leuchtet die Temperaturwarnung, halte an und lass das Auto abkühlen.',
  },
  spark_plugs: {
    when: 'Wechsle alle Zündkerzen zusammen nach dieser Strecke. Iridium- und Platinkerzen halten oft länger, Nickelkerzen kürzer. Sieh nach, welche du hast.',
    why: 'Mit dem Verschleiß wächst der Elektrodenabstand, bis die Zündung aussetzt. Das kostet Kraftstoff, belastet die Zündspulen und kann den Katalysator überhitzen.',
    signs:
      'Unruhiger Leerlauf, Ruckeln oder schlechtes Anspringen. Eine blinkende Motorleuchte bedeutet meist Zündaussetzer: Geh vom Gas und lass es sofort prüfen.',
  },
  glow_plugs: {
    when: 'Ein Diesel hat keine Zündkerzen. Nutze diesen Punkt für die Glühkerzen. Ein festes Intervall gibt es selten: Lass sie nach dieser Strecke prüfen und defekte ersetzen.',
    why: 'Glühkerzen wärmen die Brennräume für den Kaltstart vor. Viele Motoren brauchen sie auch, um den Partikelfilter freizubrennen.',
    signs:
      'Schlechter Start bei Kälte, weißer Rauch und unrunder Lauf in der ersten Minute oder eine Vorglühleuchte, die anbleibt.',
  },
};
