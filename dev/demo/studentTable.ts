import type {DemoTransaction} from './demoTransaction';
import type {DemoUserName} from './users';

/** Each key of a record is a month, as the number of months before the current one. */
interface Irregularities {
  intervalMonths?: number;
  /** Each student's payment in the months in which it is not the fee. */
  payments?: Record<number, number>;
  adjustments?: Record<number, [reason: string, amountMinor: number]>;
  /** The students are archived, and this is how many months ago their last fee was due. */
  lastMonthAge?: number;
}

/** Siblings share a row, and pay together. */
export type FamilyRow = [
  names: string[],
  subject: string,
  teacher: DemoUserName,
  feeMinor: number,
  firstMonthAge: number,
  paymentMethod: DemoTransaction['paymentMethod'],
  irregularities?: Irregularities,
];

const UNPAID: Irregularities = {payments: {0: 0}};

// prettier-ignore
export const FAMILY_ROWS: FamilyRow[] = [
  [['Noah Fischer'], 'Piano', 'priya', 24_000, 14, 'Bank transfer', {payments: {0: 48_000}}],
  [['Omar Haddad'], 'Violin', 'priya', 16_000, 4, 'Cash', {payments: {0: 10_000, 1: 12_000}, adjustments: {1: ['Missed lesson', -4000]}}],
  [['Ben Clarke', 'Ada Clarke'], 'Piano', 'priya', 17_000, 14, 'Card', UNPAID],
  // ONE_TIME_ROWS has this month's pending payments for these two.
  [['Mia Chen'], 'Piano', 'priya', 18_000, 12, 'Card', UNPAID],
  [['Ava Novak'], 'Violin', 'priya', 16_000, 9, 'Card', UNPAID],
  [['Sofía Álvarez'], 'Piano', 'priya', 18_000, 14, 'Card'],
  [['Isla Murray'], 'Violin', 'priya', 22_000, 11, 'Bank transfer', {adjustments: {0: ['Grade 5 exam fee', 6500]}}],
  [['Lily Tanaka', 'Ren Tanaka'], 'Piano', 'priya', 17_000, 8, 'Bank transfer'],
  [['Kim Park'], 'Violin', 'priya', 16_000, 6, 'Mobile payment'],
  [['Leo Park'], 'Piano', 'priya', 18_000, 0, 'Cash'],
  [['Amara Obi'], 'Piano', 'priya', 12_000, 3, 'Card'],
  [['Theo Lambert'], 'Violin', 'priya', 12_000, 4, 'Bank transfer'],
  [['Nina Petrova'], 'Piano', 'priya', 12_000, 14, 'Bank transfer'],
  [['Yusuf Demir', 'Elif Demir', 'Can Demir'], 'Piano', 'priya', 11_000, 4, 'Bank transfer'],
  [['Clara Jensen'], 'Violin', 'priya', 12_000, 2, 'Card'],
  [['Mateo Ruiz'], 'Piano', 'priya', 0, 7, 'Card'],
  [['Zoë Martin'], 'Guitar', 'sam', 16_000, 14, 'Card'],
  [['Eli Brooks'], 'Drums', 'sam', 20_000, 13, 'Mobile payment', {payments: {0: 0, 1: 0}}],
  [['Jonah Reed'], 'Bass', 'sam', 16_000, 10, 'Cash'],
  [['Kim Park'], 'Guitar', 'sam', 12_000, 3, 'Card', UNPAID],
  [['Finn O’Brien', 'Maeve O’Brien'], 'Guitar', 'sam', 11_000, 9, 'Bank transfer'],
  [['Kofi Mensah'], 'Drums', 'sam', 12_000, 4, 'Mobile payment'],
  [['Lena Vogel'], 'Guitar', 'sam', 12_000, 14, 'Bank transfer'],
  [['Diego Santos'], 'Guitar', 'sam', 12_000, 2, 'Cash', {payments: {0: 8000}}],
  [['Harper Quinn'], 'Drums', 'sam', 12_000, 4, 'Card'],
  [['Ivan Horvat'], 'Bass', 'sam', 12_000, 7, 'Bank transfer'],
  [['Tess Walker'], 'Ukulele', 'sam', 9000, 1, 'Card'],
  [['Milo Grant', 'Esme Grant'], 'Ukulele', 'sam', 9000, 3, 'Card'],
  [['Sana Malik'], 'Guitar', 'sam', 12_000, 4, 'Mobile payment'],
  [['Oscar Berg'], 'Drums', 'sam', 12_000, 8, 'Bank transfer'],
  [['Hannah Kim'], 'Cello', 'tom', 26_000, 14, 'Bank transfer'],
  [['Arjun Mehta'], 'Cello', 'tom', 26_000, 12, 'Card', UNPAID],
  [['Max Keller'], 'Double bass', 'tom', 66_000, 13, 'Bank transfer', {intervalMonths: 3}],
  [['Freya Nilsson'], 'Cello', 'tom', 12_000, 4, 'Card'],
  [['Luca Romano', 'Gia Romano'], 'Viola', 'tom', 11_000, 10, 'Bank transfer'],
  [['Wei Zhang'], 'Cello', 'tom', 16_000, 14, 'Mobile payment'],
  [['Imani Cole'], 'Viola', 'tom', 12_000, 3, 'Cash'],
  [['Pavel Novotný'], 'Cello', 'tom', 12_000, 6, 'Bank transfer'],
  [['Rosa Medina'], 'Cello', 'tom', 12_000, 2, 'Card', UNPAID],
  [['Henry Adams'], 'Double bass', 'tom', 16_000, 4, 'Bank transfer'],
  [['Aiko Sato'], 'Cello', 'tom', 12_000, 1, 'Card'],
  [['Jude Farrell'], 'Viola', 'tom', 12_000, 7, 'Bank transfer'],
  [['Grace Liu'], 'Flute', 'nora', 16_000, 14, 'Mobile payment'],
  [['Chloé Dubois'], 'Voice', 'nora', 20_000, 11, 'Mobile payment'],
  [['Talia Cohen', 'Noam Cohen'], 'Voice', 'nora', 11_000, 4, 'Bank transfer'],
  [['Ingrid Dahl'], 'Flute', 'nora', 12_000, 8, 'Card'],
  [['Marco Bianchi'], 'Voice', 'nora', 12_000, 2, 'Card'],
  [['Anya Sharma'], 'Theory', 'elena', 9000, 4, 'Bank transfer'],
  [['Caleb Stone'], 'Theory', 'elena', 9000, 3, 'Cash'],
  [['Vera Kovač'], 'Composition', 'elena', 16_000, 9, 'Bank transfer'],
  [['Hugo Laurent'], 'Trumpet', 'dan', 16_000, 14, 'Card', {lastMonthAge: 3, payments: {3: 12_000}}],
  [['Stella Young'], 'Trumpet', 'dan', 16_000, 14, 'Bank transfer', {lastMonthAge: 3}],
];
