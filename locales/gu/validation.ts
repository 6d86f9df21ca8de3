import type { validation as english } from '../en/validation'

export const validation: typeof english = {
  amountRequired: 'રકમ લખો.',
  zero: '0 થી વધારે લખો.',
  negative: 'ઓછાની નિશાની (−) વગર લખો.',
  not_a_number: 'ફક્ત આંકડા લખો.',
  several_decimal_points: 'ટપકું (.) એક જ વાર લખો.',
  misplaced_separator: 'અલ્પવિરામ કે ખાલી જગ્યા ખોટે ઠેકાણે છે. અપૂર્ણાંક માટે ટપકું (.) લખો.',
  too_many_decimals: 'ટપકા પછી વધુમાં વધુ {{maxDecimals}} આંકડા લખો.',
  too_large: 'વધુમાં વધુ {{maximum}} લખી શકાય.',
  tooLong: 'બહુ લાંબું છે. વધુમાં વધુ {{maxLength}} અક્ષર લખો.',
  futureDate: 'આવતીકાલ પછીની તારીખ ન ચાલે.',
  nameRequired: 'નામ લખો.',
  dateRequired: 'તારીખ પસંદ કરો.',
}
