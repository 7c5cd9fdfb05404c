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
  notAdded: 'Your entry is here, but the receipt wasn’t added',
  pickErrors: {
    unsupported_type: 'A file wasn’t added: it isn’t a JPEG, PNG or PDF.',
    not_pdf:
      'That file wasn’t added: it isn’t really a PDF. Export it as a PDF, or add a photo of it.',
    file_empty:
      'That file wasn’t added: it’s empty. Download or scan it again.',
    file_too_large: 'A file wasn’t added: it’s larger than 10 MB.',
    image_not_resized:
      'A photo wasn’t added: it couldn’t be made smaller. Try taking it again.',
    image_too_long:
      'A photo wasn’t added: it’s too long to stay readable. Take the receipt in parts.',
    interrupted:
      'Your phone closed Ledgerline before the receipt was added. Add it again.',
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
    unreadable: {
      protected:
        'This PDF is protected by a password, so it can’t be shown here.',
      damaged: 'This file is damaged, so it can’t be shown here.',
    },
    openElsewhere: 'Open in another app',
  },
};
