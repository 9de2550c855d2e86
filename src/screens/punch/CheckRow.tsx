import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/text/Icon';
import { Text, type TextColor } from '../../components/text/Text';
import { useScreenReaderAlert } from '../../hooks/feedback/useScreenReaderAlert';
import { useTheme } from '../../hooks/theme/useTheme';
import { sizes, spacing } from '../../themes/metrics';
import { isBlocking, type CheckState } from './check-states';

const TITLE_COLORS: Partial<Record<CheckState, TextColor>> = {
  retrying: 'waiting',
  failed: 'bad',
};

const RESULT_ICONS: Partial<
  Record<CheckState, { icon: LucideIcon; color: TextColor }>
> = {
  passed: { icon: CircleCheck, color: 'good' },
  warning: { icon: TriangleAlert, color: 'waiting' },
  failed: { icon: CircleAlert, color: 'bad' },
};

export interface CheckDescription {
  state: CheckState;
  title: string;
  caption: string;
}

interface CheckRowProps extends CheckDescription {
  icon: LucideIcon;
}

export function CheckRow({ icon, state, title, caption }: CheckRowProps) {
  const { colors } = useTheme();
  const resultIcon = RESULT_ICONS[state];
  useScreenReaderAlert(isBlocking(state) ? title : null);

  return (
    <View accessible style={styles.row}>
      <Icon icon={icon} color="muted" size={sizes.iconLarge} />
      <View style={styles.texts}>
        <Text color={TITLE_COLORS[state]}>{title}</Text>
        <Text
          variant="caption"
          color={state === 'warning' ? 'waiting' : 'muted'}
        >
          {caption}
        </Text>
      </View>
      {resultIcon && <Icon {...resultIcon} size={sizes.iconLarge} />}
      {(state === 'busy' || state === 'retrying') && (
        <ActivityIndicator aria-hidden color={colors.muted} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
