import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { FormError } from '../../components/feedback/FormError';
import { Notice } from '../../components/feedback/Notice';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import type { PickedFile } from '../../device/pickers';
import {
  useFilePicker,
  type FileSource,
} from '../../hooks/media/useFilePicker';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, sizes, spacing } from '../../themes/metrics';

const SOURCES: { source: FileSource; icon: LucideIcon }[] = [
  { source: 'camera', icon: Camera },
  { source: 'library', icon: Images },
  { source: 'pdf', icon: FileText },
];

interface ReceiptPickerProps {
  maxCount: number;
  isDisabled: boolean;
  onPick(files: PickedFile[]): Promise<void>;
}

export function ReceiptPicker({
  maxCount,
  isDisabled,
  onPick,
}: ReceiptPickerProps) {
  const { t } = useTranslation(['expenses', 'common']);
  const styles = useStyles();
  const picker = useFilePicker(maxCount, onPick);

  return (
    <>
      <View role="group" aria-label={t('receipts.add')} style={styles.row}>
        {SOURCES.map(({ source, icon }) => (
          <Touchable
            key={source}
            disabled={isDisabled || picker.isPicking}
            onPress={() => picker.pickFiles(source)}
            style={styles.button}
          >
            <Icon icon={icon} color="good" size={sizes.iconLarge} />
            <Text weight="medium" align="center">
              {t(`receipts.sources.${source}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      {picker.hasFailed && <FormError message={t('receipts.pickerFailed')} />}
      {picker.isCameraDenied && (
        <Notice
          tone="waiting"
          message={t('receipts.cameraDenied')}
          action={{
            label: t('common:actions.openSettings'),
            onPress: picker.openSettings,
          }}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.input,
  },
}));
