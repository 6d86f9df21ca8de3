import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'

import { TabBar } from './TabBar'
import { FieldsScreen } from '../fields/FieldsScreen'
import { HomeScreen } from '../home/HomeScreen'
import { ReportsScreen } from '../reports/ReportsScreen'
import { SharecroppersScreen } from '../sharecroppers/SharecroppersScreen'

export const TabNavigator = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Home: HomeScreen,
    Fields: FieldsScreen,
    Sharecroppers: SharecroppersScreen,
    Reports: ReportsScreen,
  },
})
