import { PDF_MIME_TYPE } from '@muster/domain/media/mime-types';
import FileText from 'lucide-react-native/icons/file-text';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, View } from 'react-native';
import { useTheme } from '../../hooks/theme/useTheme';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii } from '../../themes/metrics';
import { scaleSize } from '../../themes/scale';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

export interface ThumbnailOptions {
  /** Accessible name, and the title of the viewer. */
  label: string;
  mime: string;
  /** Width and height in dp. */
  size?: number;
}

interface ThumbnailImageProps extends ThumbnailOptions {
  /** Undefined until the file is on the phone. */
  uri: string | undefined;
  hasDownloadFailed?: boolean;
}

export function ThumbnailImage({
  label,
  mime,
  size = scaleSize(56),
  uri,
  hasDownloadFailed = false,
}: ThumbnailImageProps) {
  const { t } = useTranslation('media');
  const { colors } = useTheme();
  const styles = useStyles();
  const [undecodableUri, setUndecodableUri] = useState<string>();
  const hasFailed = uri ? uri === undecodableUri : hasDownloadFailed;

  function renderContent() {
    if (mime === PDF_MIME_TYPE) {
      return (
        <>
          <Icon icon={FileText} size={size * 0.4} />
          <Text variant="caption" color="muted" allowFontScaling={false}>
            {t('pdf')}
          </Text>
        </>
      );
    }
    if (hasFailed) {
      return <Icon icon={ImageOff} color="muted" />;
    }
    if (uri === undefined) {
      return <ActivityIndicator aria-hidden color={colors.muted} />;
    }
    return (
      <Image
        aria-hidden
        source={{ uri }}
        // Android would otherwise decode the photo at its full size.
        resizeMethod="resize"
        onError={() => setUndecodableUri(uri)}
        style={styles.photo}
      />
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={hasFailed ? t('notLoaded', { label }) : label}
      style={[styles.frame, { width: size, height: size }]}
    >
      {renderContent()}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.input,
  },
  photo: { width: '100%', height: '100%' },
}));
