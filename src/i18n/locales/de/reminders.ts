import type { Translation } from '../translation';

export const reminders: Translation<'reminders'> = {
  channelName: 'Service-Erinnerungen',
  alert: { due_soon: '{{name}} bald fällig', overdue: '{{name}} überfällig' },
  dueOn: 'Fällig am {{date}}',
  wasDueOn: 'Fällig seit {{date}}',
  summary: { title: '{{count}} Punkte stehen an', remainder: 'und {{count}} mehr' },
  list: {
    title: 'Mitteilungen',
    titleWithUnread: 'Mitteilungen, {{count}} ungelesen',
    new: 'Neu',
    earlier: 'Früher',
    unread: 'Ungelesen',
    resolved: 'Nicht mehr fällig',
    markAllRead: 'Alle gelesen',
    emptyTitle: 'Keine Mitteilungen',
    emptyMessage: 'Wenn etwas bald fällig oder überfällig ist, findest du es hier.',
    checkFailed:
      'Die Erinnerungen ließen sich nicht aktualisieren. Die Liste ist vielleicht veraltet.',
  },
  permission: {
    title: 'Vor dem nächsten Service erinnern?',
    reason:
      'Odoledger kann dir einmal Bescheid geben, wenn etwas bald fällig ist, und einmal, wenn es überfällig ist. Erinnerungen entstehen auf diesem Handy und sind nie Werbung.',
    allow: 'Mitteilungen erlauben',
    notNow: 'Jetzt nicht',
    requestableTitle: 'Erinnerungen erreichen dich noch nicht',
    requestableMessage:
      'Erlaube Mitteilungen, um rechtzeitig Bescheid zu wissen, ohne die App zu öffnen.',
    deniedTitle: 'Mitteilungen sind blockiert',
    deniedMessage:
      'Dein Handy lässt keine Mitteilungen von Odoledger zu. Erinnerungen siehst du deshalb nur in der App. Das kannst du in den Systemeinstellungen ändern.',
  },
  settings: {
    title: 'Erinnerungen und Widget',
    enabled: 'Service-Erinnerungen',
    enabledHint: 'Wenn etwas bald fällig oder überfällig ist',
    disabledHint: 'Aus. In der App siehst du sie weiterhin.',
    widgetVehicle: 'Fahrzeug im Widget',
    widgetHint:
      'Um das Widget hinzuzufügen, halte den Startbildschirm gedrückt und wähle bei den Widgets Odoledger.',
  },
};
