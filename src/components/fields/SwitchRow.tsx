import { View } from 'react-native';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii } from '../../themes/metrics';
import { SettingsRow, type SettingsRowProps } from '../cards/SettingsRow';

interface SwitchRowProps extends Pick<
  SettingsRowProps,
  'icon' | 'label' | 'description' | 'isDisabled'
> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so the drawn toggle is not a second control. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <SettingsRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 50,
    padding: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.muted,
  },
  thumbOn: { backgroundColor: colors.onAccent },
}));
