export const transactionList = {};
