export const legal = {
  about: {
    title: 'About',
    tagline: 'A maintenance log that tells you what your car costs and what it needs next.',
    version: 'Version {{version}}',
    principles: {
      offline: {
        title: 'Works without a signal',
        body: 'Your log is stored on this phone and backed up when you are online.',
      },
      private: {
        title: 'No ads, no tracking',
        body: 'Your data is never sold, and the app never reads your location.',
      },
      portable: {
        title: 'Yours to take with you',
        body: 'Export and backup are free, with or without PRO.',
      },
    },
    links: 'Help and legal',
  },
  privacy: {
    title: 'Privacy',
    summary:
      'Odoledger shows no ads, contains no tracking and never sells your data. This page lists what is stored, where, and how to remove it.',
    sections: {
      phone: {
        title: 'On your phone',
        body: 'Your vehicles, records, odometer readings, service intervals and photos are stored in the app’s private storage. Signing out leaves them there for your next sign-in, and another account on your phone cannot see them. Reminders and the widget are worked out on the phone.',
      },
      backup: {
        title: 'In your backup',
        body: 'The same log, its photos and your currency are copied to your account over an encrypted connection, so that a lost phone loses nothing. The backup is not end-to-end encrypted: whoever runs the server can technically read it.',
      },
      account: {
        title: 'In your account',
        body: 'The server stores your e-mail address, whether you have PRO, and the name and last activity of each signed-in phone. A password is stored only as a hash. Your name, phone number and home region are stored only if you type them in. Your address is used to send you codes, and to limit repeated attempts to sign in.',
      },
      photos: {
        title: 'Camera and photos',
        body: 'The app sees only the photos that you take or pick for a record. Location and camera details are removed before a photo is saved. The app never reads your phone’s location or contacts.',
      },
      sharing: {
        title: 'Who else sees it',
        body: 'Codes pass through the mail provider of whoever runs the server. An export or report leaves the app only when you share it, and goes where you send it.',
      },
      deletion: {
        title: 'Export and deletion',
        body: 'You can export your whole log from Settings at any time. A deleted entry stays recoverable in the backup for 30 days, or for as long as it is listed under Review. If it had a photo that was never uploaded, your phone keeps that photo for the same time. A photo that you remove from a record cannot be recovered. Deleting your account removes its data from the server and from the phone that you delete it on. On any other phone, remove the app to erase its copy.',
      },
    },
  },
  terms: {
    title: 'Terms',
    summary: 'These terms apply when you use the Odoledger app and its backup.',
    sections: {
      ownership: {
        title: 'Your log is yours',
        body: 'You keep all rights to what you enter. You allow the service to store and copy it only so that it can be backed up and shown on your phones.',
      },
      guidance: {
        title: 'Guidance is not an inspection',
        body: 'Scores, due dates and cost figures are calculated from what you enter. Intervals marked “General guidance” are typical values and not your manufacturer’s schedule. The app cannot tell whether a vehicle is safe: follow its manual and ask a qualified mechanic.',
      },
      account: {
        title: 'Your account',
        body: 'Anyone who can read your e-mail can sign in as you, so keep that mailbox secure. Upload only what you have the right to store, and do not use the service to harm it or other people.',
      },
      pro: {
        title: 'PRO',
        body: 'PRO adds Analytics and Compare. Where it is sold through an app store, the price, period and renewal terms are shown before you buy, and you cancel in that store. When PRO ends, those screens are hidden and none of your data is removed.',
      },
      availability: {
        title: 'Availability',
        body: 'The backup may be unavailable at times, and your phone may delay a reminder. Keep an export of records that you cannot afford to lose. Nothing here limits the rights that consumer law gives you.',
      },
      ending: {
        title: 'Leaving',
        body: 'You can delete your account in Settings at any time. That does not cancel a subscription in an app store.',
      },
    },
  },
  support: {
    title: 'Support',
    summary: 'Answers to the questions that come up most.',
    contact: 'E-mail support',
    contactSubject: 'Odoledger {{version}}',
    noMailApp: 'No mail app opened. Write to {{email}}.',
    sections: {
      code: {
        title: 'My code has not arrived',
        body: 'Check the address for a typo and look in your spam folder. A code works for ten minutes, only the newest one counts, and you can ask for five an hour.',
      },
      newPhone: {
        title: 'How do I move to a new phone?',
        body: 'Check in Settings that the old phone is backed up, then sign in on the new one with the same e-mail address. You can sign out a lost phone under Settings, Account.',
      },
      cost: {
        title: 'How is the cost per mile or km worked out?',
        body: 'Everything you spent on the vehicle’s records is divided by the distance driven since you bought it. A dash means that there is no distance yet: update the odometer.',
      },
      unknown: {
        title: 'Why is a health item “Unknown”?',
        body: 'No record covers it yet. Open the item and say when it was last done. A month is enough.',
      },
      reminders: {
        title: 'Why did I not get a reminder?',
        body: 'Reminders must be on in Settings and allowed in your phone’s settings. Reminders by distance also need a recent odometer reading.',
      },
    },
  },
  licenses: {
    title: 'Open-source licenses',
    summary: 'Odoledger is built with these packages. Tap one to read its license.',
  },
} as const;
