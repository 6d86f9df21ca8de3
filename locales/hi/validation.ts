import type { validation as english } from '../en/validation'

export const validation: typeof english = {
  amountRequired: 'रकम लिखें।',
  zero: '0 से ज्यादा लिखें।',
  negative: 'घटाने का निशान (−) हटाकर लिखें।',
  not_a_number: 'सिर्फ अंक लिखें।',
  several_decimal_points: 'बिंदु (.) एक ही बार लिखें।',
  misplaced_separator: 'कॉमा या खाली जगह गलत जगह है। दशमलव के लिए बिंदु (.) लिखें।',
  too_many_decimals: 'बिंदु के बाद ज्यादा से ज्यादा {{maxDecimals}} अंक लिखें।',
  too_large: 'ज्यादा से ज्यादा {{maximum}} लिख सकते हैं।',
  tooLong: 'बहुत लंबा है। ज्यादा से ज्यादा {{maxLength}} अक्षर लिखें।',
  futureDate: 'आने वाले कल के बाद की तारीख नहीं चलेगी।',
  nameRequired: 'नाम लिखें।',
  dateRequired: 'तारीख चुनें।',
}
