import NativePicker from '@react-native-community/datetimepicker';
import { useContext, useState } from 'react';
import { Modal, Pressable, Text, TouchableOpacity, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../../themes/create-themed-styles';
import { radii, sizes, spacing } from '../../../themes/metrics';
import { ThemeContext } from '../../../themes/theme';
import type { DateTimePickerProps } from '../../date-time-picker';
import { buildPickerOptions, formatPickerValue } from './picker-value';

/** The iOS picker is an inline view, so this supplies its sheet and buttons. */
export function IosPickerSheet(props: DateTimePickerProps) {
  const { mode, language, colorScheme, labels, onConfirm, onDismiss } = props;
  const options = buildPickerOptions(props);
  const [selectedDate, setSelectedDate] = useState(options.value);
  const { colors } = useContext(ThemeContext);
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={styles.backdrop} onAccessibilityEscape={onDismiss}>
        <Pressable
          accessible={false}
          onPress={onDismiss}
          style={styles.dismissArea}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.toolbar}>
            <TouchableOpacity
              accessibilityRole="button"
              onPress={onDismiss}
              style={styles.button}
            >
              <Text style={styles.cancelLabel}>{labels.cancel}</Text>
            </TouchableOpacity>
            <Text
              accessibilityRole="header"
              numberOfLines={2}
              style={styles.title}
            >
              {labels.title}
            </Text>
            <TouchableOpacity
              accessibilityRole="button"
              onPress={() => onConfirm(formatPickerValue(mode, selectedDate))}
              style={styles.button}
            >
              <Text style={styles.confirmLabel}>{labels.confirm}</Text>
            </TouchableOpacity>
          </View>
          <NativePicker
            {...options}
            accessibilityLabel={labels.title}
            value={selectedDate}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={language}
            themeVariant={colorScheme}
            accentColor={colors.good}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors, fonts, typography }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  dismissArea: { flex: 1 },
  sheet: {
    alignItems: 'center',
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    backgroundColor: colors.dialog,
  },
  toolbar: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  title: {
    ...typography.body,
    flex: 1,
    fontFamily: fonts.bold,
    color: colors.text,
    textAlign: 'center',
  },
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  cancelLabel: { ...typography.body, color: colors.muted },
  confirmLabel: {
    ...typography.body,
    fontFamily: fonts.bold,
    color: colors.good,
  },
}));
