import {v4 as generateUuid} from 'uuid';
import {buildHeaders} from './apiRequest';

const SUBMISSION_ID = generateUuid();

function getKey(name: string, submissionId = SUBMISSION_ID) {
  return buildHeaders({
    method: 'post',
    url: '/payment-methods',
    data: {name},
    submissionId,
  })?.['Idempotency-Key'];
}

test('a retry of the same input has the same idempotency key', () => {
  expect(getKey('Cash')).toBe(getKey('Cash'));
});

test('changed input has another idempotency key', () => {
  expect(getKey('Card')).not.toBe(getKey('Cash'));
});

test('another submission of the same input has another idempotency key', () => {
  expect(getKey('Cash', generateUuid())).not.toBe(getKey('Cash'));
});
