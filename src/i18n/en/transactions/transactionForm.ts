export const transactionForm = {};
