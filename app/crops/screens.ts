import { CropDetailScreen } from './CropDetailScreen'
import { CropFormScreen } from './CropFormScreen'
import { CropPickerScreen } from './CropPickerScreen'
import { SownAreasScreen } from './SownAreasScreen'

export const cropScreens = {
  CropDetail: CropDetailScreen,
  CropForm: CropFormScreen,
  CropPicker: CropPickerScreen,
  SownAreas: SownAreasScreen,
}
