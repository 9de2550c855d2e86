import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes/metrics';
import { FormError } from '../feedback/FormError';
import { Text } from '../text/Text';

interface FieldProps {
  label?: string;
  hint?: string;
  errorMessage?: string | null;
  children: ReactNode;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({ label, hint, errorMessage, children }: FieldProps) {
  return (
    <View style={styles.field}>
      {label ? <Text>{label}</Text> : null}
      {children}
      <FormError message={errorMessage} />
      {hint && !errorMessage ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2, marginBottom: spacing.xs },
});
