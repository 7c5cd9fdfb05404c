export const attachments = {
  title: 'Receipts',
  titleWithCount: 'Receipts · {{count}} of {{maximum}}',
  name: 'Receipt {{number}}',
  position_one: 'Receipt',
  position_other: 'Receipt {{number}} of {{count}}',
  uploading: 'Sending receipt {{number}}',
  uploadError: 'Receipt {{number}}: {{reason}}',
  unlisted_one:
    '{{count}} earlier receipt stays attached. It isn’t shown here.',
  unlisted_other:
    '{{count}} earlier receipts stay attached. They aren’t shown here.',
  sources: {camera: 'Camera', photo_library: 'Photos', document: 'PDF'},
  pickErrors: {
    unsupported_type: 'A file wasn’t added: it isn’t a JPEG, PNG or PDF.',
    file_too_large: 'A file wasn’t added: it’s larger than 10 MB.',
    image_not_resized:
      'A photo wasn’t added: it couldn’t be made smaller. Try taking it again.',
    unavailable: 'This device has no camera. Choose from photos instead.',
    failed: 'That file couldn’t be opened. Try again, or choose another.',
  },
  removal: {
    button: 'Remove receipt {{number}}',
    title: 'Remove this receipt?',
    message: 'It won’t be part of this entry.',
    confirm: 'Remove',
  },
  cameraDenied: {
    title: 'Camera access is off',
    message:
      'Turn it on in Settings to photograph receipts. Your entry will be here when you come back.',
    openSettings: 'Open Settings',
    usePhotos: 'Choose from photos',
  },
  viewer: {
    previous: 'Previous receipt',
    next: 'Next receipt',
    zoomHint: 'Pinch or double-tap to zoom',
    unreadable: 'This file is damaged or protected, so it can’t be shown.',
  },
};
