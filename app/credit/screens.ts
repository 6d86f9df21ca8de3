import { CreditAccountScreen } from './CreditAccountScreen'
import { CreditScreen } from './CreditScreen'
import { PaymentFormScreen } from './PaymentFormScreen'

export const creditScreens = {
  Credit: CreditScreen,
  CreditAccount: CreditAccountScreen,
  PaymentForm: PaymentFormScreen,
}
