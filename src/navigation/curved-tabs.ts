import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { CurvedBottomBar } from 'react-native-curved-bottom-bar';
import { scale as scaleForScreen } from 'react-native-size-scaling';
import type { TabParamList } from '../types/routes';

export type TabName = keyof TabParamList;

export interface TabSlot {
  routeName: TabName;
  selectedTab: TabName;
}

interface NavigatorProps {
  initialRouteName: TabName;
  screenOptions: BottomTabNavigationOptions;
  width: number;
  /** In the units of `toBarUnits`, as is `circleWidth`. */
  height: number;
  circleWidth: number;
  bgColor: string;
  borderColor: string;
  borderWidth: number;
  style: StyleProp<ViewStyle>;
  /** Styles the view around the bar's shape. */
  shadowStyle: StyleProp<ViewStyle>;
  renderCircle(): ReactElement;
  tabBar(slot: TabSlot): ReactElement;
  children: ReactElement[];
}

interface TabScreenProps {
  name: TabName;
  position: 'LEFT' | 'RIGHT';
  component: ComponentType;
}

/** The library's own types are written for React Navigation 6. */
export const CurvedTabs = CurvedBottomBar as unknown as {
  Navigator: ComponentType<NavigatorProps>;
  Screen: ComponentType<TabScreenProps>;
};

/** Cancels the factor, from screen size and density, that the library applies. */
export function toBarUnits(dp: number): number {
  return (dp * dp) / scaleForScreen(dp);
}
