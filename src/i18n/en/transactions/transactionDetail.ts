export const transactionDetail = {};
