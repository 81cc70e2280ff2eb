export const photos = {
  title: 'Photos',
  position: 'Photo {{number}} of {{total}}',
  marker: 'Has photos',
  form: {
    add: 'Add photos',
    camera: 'Take a photo',
    library: 'Choose from library',
    remove: 'Remove photo {{number}}',
    adding: 'Adding photo',
    count: '{{value}} of {{maximum}} photos',
  },
  problem: {
    cameraDenied:
      'Odoledger is not allowed to use the camera. You can allow it in your phone’s settings, or save the record without photos.',
    libraryDenied:
      'Odoledger is not allowed to open your photos. You can allow it in your phone’s settings, or save the record without photos.',
    pickerFailed: 'The camera or library could not be opened. You can still save the record.',
    unreadable: 'A photo could not be read and was left out. Try again, or choose another one.',
    storage: 'A photo could not be stored. Free up some storage on this phone, then add it again.',
    limit: 'A record holds up to {{maximum}} photos, so the rest were left out.',
  },
  state: {
    pending: 'Pending',
    uploaded: 'Uploaded',
    failed: 'Failed',
    onOtherPhone: 'Waiting',
    missing: 'Missing',
  },
  hint: {
    pending: 'Pending photos are saved on this phone and upload when it is online.',
    paused: 'Backup is paused, so pending photos stay on this phone until you turn it on again.',
    onOtherPhone: 'Waiting photos appear once the phone that added them has uploaded them.',
  },
  upload: {
    pending_one: '1 photo waiting to upload',
    pending_other: '{{value}} photos waiting to upload',
    failed_one: '1 photo was not uploaded',
    failed_other: '{{value}} photos were not uploaded',
    retry: 'Retry upload',
    signOutWarning_one:
      '1 photo is not uploaded yet. It stays on this phone only, until you sign in here again.',
    signOutWarning_other:
      '{{value}} photos are not uploaded yet. They stay on this phone only, until you sign in here again.',
  },
  failure: {
    connection: 'The server could not be reached. Your photos are safe on this phone.',
    quota:
      'Your account’s photo storage is full. Remove photos that you no longer need, then retry.',
    refused: 'The server refused the upload. Your photos are safe on this phone.',
    fileMissing: 'The file is no longer on this phone. Edit the record to remove or replace it.',
  },
  gallery: {
    zoomHint: 'Pinch or double-tap to zoom',
    missing: {
      title: 'This photo is not available',
      message:
        'It is neither on this phone nor in your backup. A photo from another phone appears once that phone has uploaded it.',
    },
    downloadFailed: {
      title: 'This photo could not be downloaded',
      message: 'Check your connection, and that this phone has free storage.',
    },
  },
} as const;
