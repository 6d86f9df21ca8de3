import type { credit as english } from '../en/credit'

export const credit: typeof english = {
  title: 'उधार',
  empty: 'कुछ उधार नहीं है। एंट्री में “उधार” बोलें या चुनें।',
  accountsHeading: 'दुकान और व्यापारी',
  addPayment: 'भुगतान लिखें',
  payment: 'भुगतान',
  direction: {
    paid: 'पैसे चुकाए',
    received: 'पैसे मिले',
  },
  runningBalance: {
    payable: 'देना बाकी {{amount}}',
    receivable: 'लेना बाकी {{amount}}',
    nothingOwed: 'बाकी {{amount}}',
  },
  rename: 'नाम बदलें',
  name: 'दुकान या व्यापारी',
  nameTaken: 'इस नाम का दूसरा खाता है।',
  statementTitle: 'उधार का हिसाब',
  farmer: 'किसान',
  farmerOwes: 'किसान पर बाकी',
  farmerIsOwed: 'किसान का जमा',
}
