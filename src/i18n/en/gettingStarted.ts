export const gettingStarted = {
  title: 'Getting started',
  completeTitle: 'You’re all set',
  progress: '{{doneCount}} of {{stepCount}} done',
  dismiss: 'Hide Getting started',
  steps: {
    teachers: {
      title: 'Invite teachers',
      hint: 'They add entries, and you approve',
    },
    students: {title: 'Add students', hint: 'See who has paid and who owes'},
    entries: {title: 'Import past entries', hint: 'Bring in your spreadsheet'},
    balances: {
      title: 'Enter opening balances',
      hint: 'What’s in the bank and cash box',
    },
  },
  importStudents: 'Import a spreadsheet',
  typeStudents: 'Add them one by one',
};
