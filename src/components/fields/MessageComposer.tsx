import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useComposer } from '../../hooks/drafts/useComposer';
import { useTheme } from '../../hooks/theme/useTheme';
import type { Thread } from '../../services/writes/send-message';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, sizes, spacing } from '../../themes/metrics';
import { scaleSize } from '../../themes/scale';
import { Touchable } from '../buttons/Touchable';
import { ApprovedOnly } from '../feedback/ApprovedOnly';
import { FormError } from '../feedback/FormError';
import { Icon } from '../text/Icon';
import { TextBox } from './TextBox';

interface MessageComposerProps extends Thread {
  /** The placeholder and accessible name of the input. */
  label: string;
  onSent(): void;
}

/** Composes a ticket's reply or a task's comment, in a screen's `footer`. */
export function MessageComposer({
  label,
  onSent,
  ...thread
}: MessageComposerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { text, setText, sendText, isValid, isSending, errorMessage } =
    useComposer(thread, onSent);

  return (
    <ApprovedOnly>
      <FormError message={errorMessage} />
      <View style={styles.row}>
        <View style={styles.inputColumn}>
          <TextBox
            multiline
            numberOfLines={text === '' ? 1 : undefined}
            label={label}
            placeholder={label}
            value={text}
            // `readOnly` would also close the keyboard.
            onChangeText={isSending ? undefined : setText}
            style={styles.input}
          />
        </View>
        <Touchable
          aria-label={t('actions.send')}
          aria-busy={isSending}
          disabled={!isValid || isSending}
          onPress={sendText}
          style={[styles.sendButton, !isValid && styles.disabled]}
        >
          {isSending ? (
            <ActivityIndicator aria-hidden color={colors.onAccent} />
          ) : (
            <Icon icon={SendHorizontal} color="onAccent" />
          )}
        </Touchable>
      </View>
    </ApprovedOnly>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  inputColumn: { flex: 1 },
  input: { maxHeight: scaleSize(120) },
  sendButton: {
    width: sizes.control - spacing.xs,
    height: sizes.control - spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  disabled: { opacity: 0.5 },
}));
