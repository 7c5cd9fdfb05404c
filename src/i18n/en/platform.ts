export const datePicker = {confirm: 'Use this date'};
