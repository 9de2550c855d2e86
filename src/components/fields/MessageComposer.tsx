import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useMessageForm, type Thread } from '../../hooks/forms/useMessageForm';
import { useTheme } from '../../hooks/theme/useTheme';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, sizes, spacing } from '../../themes/metrics';
import { scaleSize } from '../../themes/scale';
import { Touchable } from '../buttons/Touchable';
import { ApprovedOnly } from '../feedback/ApprovedOnly';
import { FormError } from '../feedback/FormError';
import { Icon } from '../text/Icon';
import { DiscardGuard } from './DiscardGuard';
import { TextBox } from './TextBox';

interface MessageComposerProps {
  thread: Thread;
  /** The placeholder and accessible name of the input. */
  label: string;
  onSent(): void;
}

/** Composes a ticket's reply or a task's comment, in a screen's `footer`. */
export function MessageComposer({
  thread,
  label,
  onSent,
}: MessageComposerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { control, submitForm, isSubmitting, errorMessage } = useMessageForm(
    thread,
    onSent,
  );
  const { field, fieldState } = useController({ control, name: 'body' });
  const text = field.value;
  const isBlank = text.trim() === '';

  return (
    <ApprovedOnly>
      <FormError message={errorMessage ?? fieldState.error?.message} />
      <View style={styles.row}>
        <View style={styles.inputColumn}>
          <TextBox
            multiline
            numberOfLines={text === '' ? 1 : undefined}
            label={label}
            placeholder={label}
            value={text}
            isInvalid={fieldState.invalid}
            // Text typed during a send would be cleared with the sent message, so
            // it is refused. `readOnly` would also close the keyboard.
            onChangeText={isSubmitting ? undefined : field.onChange}
            style={styles.input}
          />
        </View>
        <Touchable
          aria-label={t('actions.send')}
          aria-busy={isSubmitting}
          disabled={isBlank || isSubmitting}
          onPress={submitForm}
          style={[styles.sendButton, isBlank && styles.disabled]}
        >
          {isSubmitting ? (
            <ActivityIndicator aria-hidden color={colors.onAccent} />
          ) : (
            <Icon icon={SendHorizontal} color="onAccent" />
          )}
        </Touchable>
      </View>
      <DiscardGuard control={control} />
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
