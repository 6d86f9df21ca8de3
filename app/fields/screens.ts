import { FieldDetailScreen } from './FieldDetailScreen'
import { FieldFormScreen } from './FieldFormScreen'

export const fieldScreens = { FieldDetail: FieldDetailScreen, FieldForm: FieldFormScreen }
