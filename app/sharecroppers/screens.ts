import { AdvanceFormScreen } from './AdvanceFormScreen'
import { AgreementFormScreen } from './AgreementFormScreen'
import { AgreementsScreen } from './AgreementsScreen'
import { IdPhotoScreen } from './IdPhotoScreen'
import { SharecropperDetailScreen } from './SharecropperDetailScreen'
import { SharecropperFormScreen } from './SharecropperFormScreen'

export const sharecropperScreens = {
  AdvanceForm: AdvanceFormScreen,
  AgreementForm: AgreementFormScreen,
  Agreements: AgreementsScreen,
  IdPhoto: IdPhotoScreen,
  SharecropperDetail: SharecropperDetailScreen,
  SharecropperForm: SharecropperFormScreen,
}
