import { PDF_MIME_TYPE } from '@muster/domain/media/mime-types';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMediaFile } from '../../hooks/media/useMediaFile';
import { Touchable } from '../buttons/Touchable';
import { ThumbnailImage, type ThumbnailOptions } from './ThumbnailImage';

interface UploadThumbnailProps extends ThumbnailOptions {
  /** One of the employee's uploads on the server. A press opens the viewer. */
  path: string;
  /** A local copy, drawn in place of a download. */
  previewUri?: string;
}

interface LocalThumbnailProps extends ThumbnailOptions {
  /** A file on the phone. */
  uri: string | undefined;
}

function UploadThumbnail({
  path,
  previewUri,
  ...options
}: UploadThumbnailProps) {
  const { t } = useTranslation('media');
  const navigation = useNavigation();
  const { label, mime } = options;
  const isPdf = mime === PDF_MIME_TYPE;
  // A PDF is drawn as an icon, so only the viewer downloads it.
  const { data: uri, isError } = useMediaFile(path, {
    enabled: !isPdf && !previewUri,
  });

  return (
    <Touchable
      aria-label={isPdf ? `${label}, ${t('pdf')}` : label}
      onPress={() =>
        navigation.navigate('MediaViewer', { path, mime, title: label })
      }
      style={styles.button}
    >
      <View aria-hidden>
        <ThumbnailImage
          {...options}
          uri={previewUri ?? uri}
          hasDownloadFailed={isError}
        />
      </View>
    </Touchable>
  );
}

/** A square preview of a photo or a PDF. */
export function Thumbnail(props: UploadThumbnailProps | LocalThumbnailProps) {
  return 'path' in props ? (
    <UploadThumbnail {...props} />
  ) : (
    <ThumbnailImage {...props} />
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'flex-start', justifyContent: 'center' },
});
