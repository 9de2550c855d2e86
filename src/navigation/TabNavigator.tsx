import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsInsideTabsContext } from '../components/layout/IsInsideTabsContext';
import { useTheme } from '../hooks/theme/useTheme';
import { AttendanceScreen } from '../screens/attendance/AttendanceScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LeaveScreen } from '../screens/leave/LeaveScreen';
import { PayScreen } from '../screens/pay/PayScreen';
import { sizes } from '../themes/metrics';
import { CurvedTabs, toBarUnits, type TabSlot } from './curved-tabs';
import { PunchCircle } from './PunchCircle';
import { TabButton } from './TabButton';
import { TabHeader } from './TabHeader';

/** The shape is outlined on all sides; this much is clipped, leaving the top edge. */
const CLIPPED_MARGIN = 2;

const SCREEN_OPTIONS = { header: () => <TabHeader /> };

const renderCircle = () => <PunchCircle />;

const renderTab = ({ routeName, selectedTab }: TabSlot) => (
  <TabButton name={routeName} isSelected={routeName === selectedTab} />
);

export function TabNavigator() {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return (
    <IsInsideTabsContext value>
      <View style={styles.container}>
        <CurvedTabs.Navigator
          // The library keeps its first width. The selected tab survives the remount.
          key={width}
          initialRouteName="Home"
          screenOptions={SCREEN_OPTIONS}
          width={width + 2 * CLIPPED_MARGIN}
          height={toBarUnits(sizes.tabBar + CLIPPED_MARGIN)}
          circleWidth={toBarUnits(sizes.punchCircle)}
          bgColor={colors.tabBar}
          borderColor={colors.tabBarEdge}
          borderWidth={1}
          style={{
            borderBottomWidth: insets.bottom,
            borderBottomColor: colors.tabBar,
          }}
          shadowStyle={[styles.shape, { backgroundColor: colors.page }]}
          renderCircle={renderCircle}
          tabBar={renderTab}
        >
          <CurvedTabs.Screen
            name="Home"
            position="LEFT"
            component={HomeScreen}
          />
          <CurvedTabs.Screen
            name="Attendance"
            position="LEFT"
            component={AttendanceScreen}
          />
          <CurvedTabs.Screen
            name="Leave"
            position="RIGHT"
            component={LeaveScreen}
          />
          <CurvedTabs.Screen
            name="Pay"
            position="RIGHT"
            component={PayScreen}
          />
        </CurvedTabs.Navigator>
      </View>
    </IsInsideTabsContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  shape: { height: sizes.tabBar, overflow: 'hidden' },
});
