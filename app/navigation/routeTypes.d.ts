import type { RootStackParamList } from './RootNavigator'

// Gives useNavigation() the route names and parameters of the root stack.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
