import {expect} from '@playwright/test';
import type {TransactionFields, UserClient} from '../../dev/support/userClient';
import {test} from './fixtures';

interface SearchCase {
  title: string;
  fields: TransactionFields;
  matchingQueries: string[];
  otherQueries: string[];
}

const SEARCH_CASES: SearchCase[] = [
  {
    title: 'each word matches the description or the category, in any order',
    fields: {description: 'Violin and cello strings', category: 'Utilities'},
    matchingQueries: ['strings violin', 'Utilities', 'cello util'],
    otherQueries: [
      'strings viola',
      'salary violin',
      'stringsutil',
      'qx',
      '...',
    ],
  },
  {
    title: 'case and accents are ignored',
    fields: {description: 'Étude books, Straße, Işık, οδός'},
    matchingQueries: [
      'ÉTUDE',
      'etude',
      'e\u0301tude',
      'strasse',
      'ß',
      'STRAẞE',
      'isik',
      'ΟΔΟΣ',
    ],
    otherQueries: ['etudes', 'strase'],
  },
  {
    title: 'a letter without a decomposition matches its ASCII form',
    fields: {description: 'Søren, Kjær, Łukasz, Đặng, Þór, cœur, Bjorn'},
    matchingQueries: [
      'soren',
      'SØREN',
      'kjaer',
      'æ',
      'lukasz',
      'ł',
      'dang',
      'thor',
      'coeur',
      'Bjørn',
    ],
    otherQueries: ['soeren', 'kjar'],
  },
  {
    title: 'Hebrew points and Arabic vowel marks are ignored',
    fields: {description: 'שָׁלוֹם دَرْس'},
    matchingQueries: ['שלום', 'درس'],
    otherQueries: ['\u064e'],
  },
  {
    title: 'typographic and full-width characters match their ASCII forms',
    fields: {description: 'Tom’s “¾” violin – ＡＢＣ'},
    matchingQueries: ["tom's", '"3/4"', 'violin - abc'],
    otherQueries: ['toms'],
  },
  {
    title: 'consecutive whitespace equals one space',
    fields: {description: 'Hall  hire\nin\u00a0May'},
    matchingQueries: ['hall hire in may', ' hall   hire ', ' '],
    otherQueries: ['hallhire'],
  },
  {
    title: 'wildcard and escape characters are literal',
    fields: {description: '10% off, file_a, C:\\scores'},
    matchingQueries: ['%', '％', '10%', '_', 'file_a', '\\', ':\\s'],
    otherQueries: ['10%file', '10％file', 'o_f', '\\%', '.*'],
  },
  {
    title: 'an amount has a decimal point or a decimal comma',
    fields: {amount_minor: 4550},
    matchingQueries: ['45.5', '45.50', '45,5', '45,50'],
    otherQueries: ['45', '4550', '45.500', '4.5.50'],
  },
  {
    title: 'a separator before three digits is a group separator',
    fields: {amount_minor: 125_000},
    matchingQueries: [
      '1,250',
      '1.250',
      '1 250',
      '1’250',
      '1250.',
      '1,250.00',
      '1.250,00',
      '1\u202f250,0',
    ],
    otherQueries: ['1,25', '12,50', '12 50', '1,2500'],
  },
  {
    title: 'the sign and the currency symbol of an amount are ignored',
    fields: {amount_minor: 4550},
    matchingQueries: ['$45.50', '−$45.50', '-45.5', '+45.50', '45,50\u00a0€'],
    otherQueries: ['$', '45$50', '45.50 USD'],
  },
  {
    title: 'an amount can have the digits of another script',
    fields: {amount_minor: 4550},
    matchingQueries: ['٤٥٫٥٠', '۴۵٫۵', '४५.५०', '４５.５'],
    otherQueries: ['٤٥'],
  },
];

async function searchIds(client: UserClient, query: string) {
  return (await client.listTransactions({q: query})).map(({id}) => id);
}

for (const {title, fields, matchingQueries, otherQueries} of SEARCH_CASES) {
  test(title, async ({staff}) => {
    const {id} = await staff.createTransaction(fields);

    for (const query of matchingQueries) {
      expect.soft(await searchIds(staff, query), query).toEqual([id]);
    }
    for (const query of otherQueries) {
      expect.soft(await searchIds(staff, query), query).toEqual([]);
    }
  });
}

test('a number with the # prefix matches that transaction only', async ({
  staff,
}) => {
  for (let number = 1; number < 7; number++) {
    await staff.createTransaction();
  }
  const {id} = await staff.createTransaction();

  for (const query of ['#7', '# 7', '#007', '＃７']) {
    expect.soft(await searchIds(staff, query), query).toEqual([id]);
  }
  for (const query of ['7', '#', '#70', '#7a']) {
    expect.soft(await searchIds(staff, query), query).toEqual([]);
  }
});

test('a number matches a deleted transaction, for staff only if an admin deleted it', async ({
  admin,
  staff,
  pending,
}) => {
  const draft = await staff.createTransaction({is_draft: true});
  await staff.delete(`/transactions/${draft.id}`);
  await admin.approveTransaction(pending.id);
  await admin.delete(`/transactions/${pending.id}`);

  expect(await searchIds(admin, `#${draft.number}`)).toEqual([draft.id]);
  expect(await searchIds(staff, `#${draft.number}`)).toEqual([]);
  expect(await searchIds(staff, `#${pending.number}`)).toEqual([pending.id]);
});

test('an amount is compared in major units, whatever the currency exponent', async ({
  admin,
}) => {
  const dollars = await admin.createTransaction({amount_minor: 4500});
  await admin.updateSettings({currency: 'JPY'});
  const yen = await admin.createTransaction({amount_minor: 45});

  expect(await searchIds(admin, '45.00')).toEqual([yen.id, dollars.id]);
});
