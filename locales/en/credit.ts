export const credit = {
  title: 'Credit',
  empty: 'Nothing is on credit. Say “on credit” in an entry, or choose it in the form.',
  accountsHeading: 'Shops and buyers',
  addPayment: 'Add a payment',
  payment: 'Payment',
  direction: {
    paid: 'Money paid',
    received: 'Money received',
  },
  runningBalance: {
    payable: 'Left to pay {{amount}}',
    receivable: 'Left to receive {{amount}}',
    nothingOwed: 'Balance {{amount}}',
  },
  rename: 'Change the name',
  name: 'Shop or buyer',
  nameTaken: 'Another account has this name.',
  statementTitle: 'Credit statement',
  farmer: 'Farmer',
  farmerOwes: 'Farmer owes',
  farmerIsOwed: 'Farmer is owed',
}
