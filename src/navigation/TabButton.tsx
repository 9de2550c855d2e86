import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Touchable } from '../components/buttons/Touchable';
import { Icon } from '../components/text/Icon';
import { Text } from '../components/text/Text';
import { sizes, spacing } from '../themes/metrics';
import type { TabName } from './curved-tabs';

const ICONS_BY_TAB = {
  Home: House,
  Attendance: CalendarDays,
  Leave: TreePalm,
  Pay: Wallet,
};

/** iOS has no trait for `tab`, so VoiceOver would read a tab as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
}

export function TabButton({ name, isSelected }: TabButtonProps) {
  const { t } = useTranslation('navigation');
  const navigation = useNavigation();
  const color = isSelected ? 'good' : 'text';
  // The bar's own rows take no role, so each tab brings its required parent.
  return (
    <View role="tablist">
      <Touchable
        role={TAB_ROLE}
        aria-selected={isSelected}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={t(`tabs.${name}`)}
        onPress={() => navigation.navigate('Tabs', { screen: name })}
        style={styles.tab}
      >
        <Icon icon={ICONS_BY_TAB[name]} color={color} size={sizes.iconLarge} />
        <Text
          variant="caption"
          color={color}
          allowFontScaling={false}
          numberOfLines={1}
          align="center"
          style={styles.label}
        >
          {t(`tabs.${name}`)}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {
    height: sizes.tabBar - spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // On a 320 dp screen the longest label is slightly wider than its tab.
  label: { alignSelf: 'stretch', maxWidth: '120%', marginHorizontal: -4 },
});
