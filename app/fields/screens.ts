import { BoundaryEditorScreen } from './BoundaryEditorScreen'
import { FieldDetailScreen } from './FieldDetailScreen'
import { FieldFormScreen } from './FieldFormScreen'

export const fieldScreens = {
  // Dragging the map or a corner to the right must not be taken for a swipe back.
  BoundaryEditor: { screen: BoundaryEditorScreen, options: { gestureEnabled: false } },
  FieldDetail: FieldDetailScreen,
  FieldForm: FieldFormScreen,
}
