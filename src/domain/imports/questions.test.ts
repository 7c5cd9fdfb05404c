import {buildQuestion} from '../../../dev/testing/imports';
import {buildAnswer, listQuestions} from './questions';

test('an answered question keeps its position', () => {
  const date = buildQuestion({code: 'date_order'});
  const credit = buildQuestion({code: 'direction_code', direction_code: 'H'});
  const debit = buildQuestion({code: 'direction_code', direction_code: 'S'});

  expect(
    listQuestions({questions: [debit], answered_questions: [date, credit]}),
  ).toEqual([date, credit, debit]);
});

test('an answer is sent under its question’s code', () => {
  expect(buildAnswer(buildQuestion({code: 'date_order'}), 'day_first')).toEqual(
    {date_order: 'day_first'},
  );
});

test.each(['H', ''])(
  'the answer for direction code "%s" is keyed by that code',
  code => {
    const question = buildQuestion({
      code: 'direction_code',
      direction_code: code,
    });

    expect(buildAnswer(question, 'skip')).toEqual({
      direction_codes: {[code]: 'skip'},
    });
  },
);
