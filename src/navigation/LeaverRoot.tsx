import { IsInsideTabsContext } from '../components/layout/IsInsideTabsContext';
import { LeaverHomeScreen } from '../screens/leaver/LeaverHomeScreen';
import { TabHeader } from './TabHeader';

/** Takes the place of the tabs: their header, and no tab bar or punch button. */
export function LeaverRoot() {
  return (
    <IsInsideTabsContext value>
      <TabHeader />
      <LeaverHomeScreen />
    </IsInsideTabsContext>
  );
}
