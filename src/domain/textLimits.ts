/** The server's limits, in characters. */
export const MAX_TEXT_LENGTHS = {
  displayName: 80,
  schoolName: 80,
  categoryName: 40,
  paymentMethodName: 40,
  moneyAccountName: 40,
  studentName: 80,
  studentNote: 500,
  subject: 80,
  adjustmentReason: 200,
  supportSubject: 200,
  supportMessage: 5000,
};
