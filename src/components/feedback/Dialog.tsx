import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, spacing } from '../../themes/metrics';
import { Text } from '../text/Text';
import { Overlay, type ModalContentProps } from './Overlay';

interface DialogProps extends ModalContentProps {
  message?: string;
}

export function Dialog({ message, children, ...overlayProps }: DialogProps) {
  const styles = useStyles();
  return (
    <Overlay {...overlayProps} position="center">
      <View style={styles.dialog}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.texts}>
            <Text role="heading" variant="title" align="center">
              {overlayProps.title}
            </Text>
            {message ? (
              <Text color="muted" align="center">
                {message}
              </Text>
            ) : null}
          </View>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: {
    width: '88%',
    maxWidth: 420,
    maxHeight: '88%',
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: colors.avatar,
    backgroundColor: colors.dialog,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  texts: { gap: spacing.sm, marginBottom: spacing.sm },
}));
