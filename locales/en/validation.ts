export const validation = {
  amountRequired: 'Enter the amount.',
  zero: 'It must be more than 0.',
  negative: 'Leave out the minus sign.',
  not_a_number: 'Use digits only.',
  several_decimal_points: 'Use only one decimal point.',
  misplaced_separator: 'A comma or space is misplaced. Use a point (.) for a fraction.',
  too_many_decimals: 'Use at most {{maxDecimals}} digits after the point.',
  too_large: 'It can be at most {{maximum}}.',
  tooLong: 'Too long. Use at most {{maxLength}} letters.',
  futureDate: 'The date cannot be later than tomorrow.',
  nameRequired: 'Enter the name.',
  dateRequired: 'Choose the date.',
}
