import type {DemoRow} from './demoTransaction';

/** By day of the month. Fees precede the large expenses, so the month's net is positive on every day. */
// prettier-ignore
export const MONTHLY_ROWS: DemoRow[] = [
  [1, 'elena', 'Student Fee', 'Junior orchestra, 14 students', 84_000, 'Bank transfer'],
  [3, 'marcus', 'Instrument Rental', 'Half-size violins, 6 rentals', 15_000, 'Bank transfer'],
  [4, 'elena', 'Student Fee', 'Adult choir, 22 singers', 99_000, 'Bank transfer'],
  [4, 'elena', 'Rent', 'Studio rent', 180_000, 'Bank transfer', {invoiceVendor: 'Millbrook Properties'}],
  [5, 'marcus', 'Student Fee', 'Music for toddlers, 12 families', 72_000, 'Card'],
  [6, 'tom', 'Student Fee', 'String quartet coaching', 48_000, 'Bank transfer'],
  [6, 'marcus', 'Utilities', 'Internet and phone', 7900, 'Bank transfer'],
  [7, 'elena', 'Student Fee', 'Theory class, 11 students', 66_000, 'Bank transfer'],
  [7, 'elena', 'Salary', 'Cello lessons', 96_000, 'Bank transfer'],
  [8, 'sam', 'Student Fee', 'Rock band workshop', 54_000, 'Card'],
  [10, 'tom', 'Instrument Rental', 'Cello rental, Hannah Kim', 4500, 'Cash'],
  [11, 'marcus', 'Marketing', 'Riverside Gazette ad', 12_000, 'Card', {invoiceVendor: 'Riverside Gazette'}],
  [13, 'priya', 'Supplies', 'Étude books', 4875, 'Card', {receiptVendor: 'Allegro Sheet Music'}],
  [14, 'marcus', 'Student Fee', 'After-school club, Oak Elementary', 125_000, 'Bank transfer'],
  [15, 'elena', 'Salary', 'Piano and violin lessons', 168_000, 'Bank transfer'],
  [18, 'elena', 'Utilities', 'Heating and water', 16_840, 'Bank transfer', {invoiceVendor: 'Valley Utilities'}],
  [20, 'marcus', 'Events', 'Student recital tickets', 64_000, 'Cash'],
  [20, 'sam', 'Other', 'Recital refreshments', 5620, 'Cash', {receiptVendor: 'Corner Market'}],
  [22, 'elena', 'Salary', 'Guitar and drum lessons', 132_000, 'Bank transfer'],
  [24, 'sam', 'Instruments', 'Drum heads and sticks', 9350, 'Card', {receiptVendor: 'Harmony Music Shop'}],
  [27, 'marcus', 'Other Income', 'Practice room hire', 21_000, 'Mobile payment'],
  [28, 'elena', 'Salary', 'Flute and voice lessons', 54_000, 'Bank transfer'],
];

/** By ISO weekday: 1 is Monday. */
// prettier-ignore
export const WEEKLY_ROWS: DemoRow[] = [
  [1, 'sam', 'Admission', 'New student registration', 6000, 'Card'],
  [2, 'priya', 'Student Fee', 'Trial lesson', 3500, 'Cash'],
  [3, 'priya', 'Rent', 'Rehearsal hall, 2 hours', 4550, 'Cash'],
  [6, 'tom', 'Student Fee', 'Saturday strings drop-in', 12_000, 'Mobile payment'],
];

/** By the number of days before today. */
// prettier-ignore
export const ONE_TIME_ROWS: DemoRow[] = [
  [80, 'dan', 'Student Fee', 'Trumpet, Felix Wagner', 16_000, 'Cash'],
  [71, 'elena', 'Instruments', 'Digital piano, room 3', 64_900, 'Card', {invoiceVendor: 'Harmony Music Shop'}],
  [66, 'dan', 'Repairs', 'Trumpet valve repair', 5800, 'Card', {receiptVendor: 'Brass & Reed Works'}],
  [45, 'marcus', 'Other Income', 'Arts council grant', 75_000, 'Bank transfer'],
  [24, 'tom', 'Repairs', 'Bow rehair, 3 bows', 19_500, 'Card', {receiptVendor: 'Linden Violins'}],
  [9, 'sam', 'Student Fee', 'Guitar, Ruby Shah', 160_000, 'Cash', {outcome: 'deleted', note: 'One zero too many. Sam will enter it again.'}],
  [9, 'sam', 'Student Fee', 'Guitar, Ruby Shah', 16_000, 'Cash'],
  [3, 'tom', 'Marketing', 'Open day flyers', 7240, 'Card', {outcome: 'resubmitted', note: 'Please add the printer’s receipt.', receiptVendor: 'Quayside Print'}],
  [2, 'priya', 'Supplies', 'Metronome batteries', 1290, 'Cash', {outcome: 'draft'}],
  [2, 'marcus', 'Other', 'Instrument insurance', 11_500, 'Bank transfer', {invoiceVendor: 'Fermata Insurance'}],
  [1, 'elena', 'Utilities', 'Electricity', 21_430, 'Bank transfer', {outcome: 'draft', invoiceVendor: 'Valley Utilities'}],
  [1, 'priya', 'Student Fee', 'Violin, Ava Novak', 16_000, 'Cash', {outcome: 'pending', studentKeys: ['Violin, Ava Novak']}],
  [1, 'sam', 'Student Fee', 'Violin, Ava Novak', 16_000, 'Cash', {outcome: 'pending', studentKeys: ['Violin, Ava Novak']}],
  [1, 'tom', 'Instruments', 'Cello strings', 11_800, 'Card', {outcome: 'pending'}],
  [1, 'sam', 'Admission', 'New term, Leo Park', 6000, 'Card'],
  [0, 'priya', 'Supplies', 'Grade 3 books', 6400, 'Cash', {outcome: 'rejected', note: 'Could you add the receipt from the shop?'}],
  [0, 'tom', 'Repairs', 'Piano tuning, room 2', 8500, 'Cash', {note: 'Thanks for arranging this.', receiptVendor: 'Keys & Hammers'}],
  [0, 'priya', 'Student Fee', 'Piano, Mia Chen', 18_000, 'Card', {outcome: 'pending', studentKeys: ['Piano, Mia Chen']}],
];
