export const reminders = {
  channelName: 'Service reminders',
  alert: { due_soon: '{{name}} due soon', overdue: '{{name}} overdue' },
  dueOn: 'Due {{date}}',
  wasDueOn: 'Was due {{date}}',
  summary: { title: '{{count}} items need attention', remainder: 'and {{count}} more' },
  list: {
    title: 'Notifications',
    titleWithUnread: 'Notifications, {{count}} unread',
    new: 'New',
    earlier: 'Earlier',
    unread: 'Unread',
    resolved: 'No longer due',
    markAllRead: 'Mark all read',
    emptyTitle: 'No notifications',
    emptyMessage: 'When an item is due soon or overdue, you’ll find it here.',
    checkFailed: 'Reminders could not be updated, so this list may be out of date.',
  },
  permission: {
    title: 'Want a reminder in time?',
    reason:
      'Odoledger can notify you once when an item is due soon and once when it is overdue. Reminders are made on this phone and are never advertising.',
    allow: 'Allow notifications',
    notNow: 'Not now',
    requestableTitle: 'Reminders can’t reach you yet',
    requestableMessage: 'Allow notifications to be told in time without opening the app.',
    deniedTitle: 'Notifications are blocked',
    deniedMessage:
      'Your phone doesn’t let Odoledger notify you, so reminders show only inside the app. You can change that in its settings.',
  },
  settings: {
    title: 'Reminders and widget',
    enabled: 'Service reminders',
    enabledHint: 'When due soon or overdue',
    disabledHint: 'Off. Alerts still show inside the app.',
    widgetVehicle: 'Widget vehicle',
    widgetHint:
      'To add the widget, touch and hold your home screen, then choose Odoledger from the widgets.',
  },
} as const;
