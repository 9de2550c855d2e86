import type { Attachment } from '@muster/domain/media/attachment';
import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { useDevice } from '../../hooks/app/useDevice';
import { useMediaFile } from '../../hooks/media/useMediaFile';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, spacing } from '../../themes/metrics';
import { scaleSize } from '../../themes/scale';

const ID_CARD_ASPECT_RATIO = 1.586;

interface IdPhotoPreviewProps {
  photo: Attachment | null;
}

export function IdPhotoPreview({ photo }: IdPhotoPreviewProps) {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const { files } = useDevice();
  const download = useMediaFile(photo?.path ?? '', {
    enabled: photo?.location === 'server',
  });
  const uri =
    photo?.location === 'phone' ? files.getUri(photo.path) : download.data;

  if (!uri) {
    return (
      <View style={[styles.frame, styles.emptyFrame]}>
        <Icon icon={IdCard} color="muted" size={scaleSize(56)} />
        <Text color="muted" align="center">
          {t(photo ? 'identity.stored' : 'identity.empty')}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.frame}>
      <Image
        accessible
        aria-label={t('identity.title')}
        source={{ uri }}
        resizeMode="contain"
        resizeMethod="resize"
        style={styles.photo}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    aspectRatio: ID_CARD_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.input,
  },
  emptyFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.divider,
  },
  photo: { width: '100%', height: '100%' },
}));
