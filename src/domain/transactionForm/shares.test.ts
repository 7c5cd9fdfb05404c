import {
  BLANK_SHARE_FIELDS,
  parseShares,
  replaceShares,
  resolveShares,
  toShareFields,
  type Share,
} from './shares';

const FORMAT = {
  exponent: 2,
  decimalSeparator: '.',
  groupSeparator: ',',
  currencySymbols: ['$'],
};

function buildShare(
  suggestedMinor: number | null,
  amountText: string | null = null,
): Share {
  return {studentId: 'student', suggestedMinor, amountText};
}

function buildFields(amountText: string, shares: Share[]) {
  return {...BLANK_SHARE_FIELDS, amountText, shares};
}

describe('resolveShares', () => {
  it.each([
    [
      'gives a single share the whole amount',
      '50',
      [buildShare(17_000, '1')],
      [5000],
    ],
    [
      'fills shares in order',
      '300',
      [buildShare(17_000), buildShare(17_000)],
      [17_000, 13_000],
    ],
    [
      'gives the rest to the last',
      '400',
      [buildShare(17_000), buildShare(17_000)],
      [17_000, 23_000],
    ],
    [
      'leaves a share empty if nothing remains',
      '100',
      [buildShare(17_000), buildShare(17_000)],
      [10_000, null],
    ],
    [
      'divides what a typed share leaves',
      '300',
      [buildShare(17_000), buildShare(17_000, '100')],
      [20_000, 10_000],
    ],
    [
      'does not guess an unknown share',
      '300',
      [buildShare(null), buildShare(17_000)],
      [null, 17_000],
    ],
  ])('%s', (_title, amountText, shares, expected) => {
    expect(resolveShares({amountText, shares}, FORMAT)).toEqual(expected);
  });
});

describe('replaceShares', () => {
  const siblings = [buildShare(17_000), buildShare(6000)];

  it('updates an amount that it derived', () => {
    const fields = replaceShares(
      buildFields('', []),
      [buildShare(17_000)],
      FORMAT,
    );

    expect(replaceShares(fields, siblings, FORMAT).amountText).toBe('230.00');
  });

  it('keeps a typed amount', () => {
    expect(
      replaceShares(buildFields('200', []), siblings, FORMAT).amountText,
    ).toBe('200');
  });
});

describe('parseShares', () => {
  const refund = {...buildFields('50', [buildShare(3000)]), creditMinor: 3000};

  it('rejects shares that do not sum to the amount', () => {
    const fields = buildFields('300', [
      buildShare(null, '100'),
      buildShare(null, '100'),
    ]);

    expect(parseShares(fields, FORMAT, {isRefund: false})).toBeNull();
  });

  it('discounts the part of a refund above the credit by default', () => {
    expect(parseShares(refund, FORMAT, {isRefund: true})).toEqual([
      {student_id: 'student', amount_minor: 5000, discount_minor: 2000},
    ]);
  });

  it('omits a declined discount', () => {
    expect(
      parseShares({...refund, isExcessDiscounted: false}, FORMAT, {
        isRefund: true,
      }),
    ).toEqual([{student_id: 'student', amount_minor: 5000}]);
  });

  it.each([
    [
      [
        {student_id: 'ben', amount_minor: 3000},
        {student_id: 'ada', amount_minor: 2000},
      ],
    ],
    [[{student_id: 'ben', amount_minor: 5000, discount_minor: 2000}]],
  ])('returns unedited allocations unchanged: %j', allocations => {
    const fields = {amountText: '50', ...toShareFields(allocations, FORMAT)};

    expect(parseShares(fields, FORMAT, {isRefund: true})).toEqual(allocations);
  });
});
