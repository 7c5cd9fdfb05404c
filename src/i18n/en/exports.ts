export const exporting = {
  title: 'Export entries',
  format: 'Format',
  formats: {
    xlsx: {title: 'Excel workbook', subtitle: 'Entries and a monthly summary'},
    csv: {title: 'CSV file', subtitle: 'For accounting software'},
    zip: {
      title: 'Workbook and receipts',
      subtitle: 'Everything in one ZIP file',
    },
  },
  scopes: {
    admin: '{{status}} entries only',
    staff: '{{status}} entries that you added',
  },
  allDates: 'All dates',
  matching: 'Matching “{{query}}”',
  unsent_one: '{{count}} entry on this phone isn’t sent yet',
  unsent_other: '{{count}} entries on this phone aren’t sent yet',
  unsentDetail: 'Unsent changes aren’t included.',
  offline: 'You can export when you’re back online.',
  start: 'Export and share',
  cancel: 'Cancel export',
  preparing: 'Preparing your file…',
  downloading: 'Downloading…',
  sizeOfTotal: '{{size}} of {{total}}',
  kilobytes: '{{value}} KB',
  megabytes: '{{value}} MB',
  missingReceipts: {
    title_one: 'A receipt is missing for entry {{numbers}}',
    title_other: 'Receipts are missing for entries {{numbers}}',
    partialTitle:
      'Receipts are missing for entries {{numbers}} and {{unlistedCount}} more',
    detail:
      'Everything else was exported, and the workbook lists what’s missing. Ask whoever runs the school’s server to restore it from a backup.',
  },
};
