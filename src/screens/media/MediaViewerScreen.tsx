import { PDF_MIME_TYPE } from '@muster/domain/media/mime-types';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { ErrorState } from '../../components/feedback/ErrorState';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { useDevice } from '../../hooks/app/useDevice';
import { useMediaFile } from '../../hooks/media/useMediaFile';
import { createThemedStyles } from '../../themes/create-themed-styles';
import type { ScreenProps } from '../../types/navigation';
import { ZoomablePhoto } from './ZoomablePhoto';

const ZOOM_FACTOR = 2.5;

export function MediaViewerScreen({ route }: ScreenProps<'MediaViewer'>) {
  const { path, mime, title } = route.params;
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { PdfView } = useDevice();
  const query = useMediaFile(path);
  const [isZoomed, setIsZoomed] = useState(false);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const uri = query.data;
  const isPdf = mime === PDF_MIME_TYPE;
  const canZoom = !isPdf && uri !== undefined && !isUnreadable;

  function renderContent() {
    if (uri === undefined) {
      return <QueryFallback query={query} />;
    }
    if (isUnreadable) {
      return (
        <ErrorState
          message={t('unreadable')}
          onRetry={() => setIsUnreadable(false)}
        />
      );
    }
    return isPdf ? (
      <PdfView
        uri={uri}
        accessibilityLabel={title}
        onError={() => setIsUnreadable(true)}
        style={styles.pdf}
      />
    ) : (
      <ZoomablePhoto
        uri={uri}
        label={title}
        zoomFactor={isZoomed ? ZOOM_FACTOR : 1}
        onError={() => setIsUnreadable(true)}
      />
    );
  }

  return (
    <Screen
      title={title}
      headerAction={
        canZoom && (
          <IconButton
            icon={isZoomed ? ZoomOut : ZoomIn}
            label={isZoomed ? t('zoomOut') : t('zoomIn')}
            onPress={() => setIsZoomed(!isZoomed)}
          />
        )
      }
    >
      {renderContent()}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pdf: { flex: 1, backgroundColor: colors.card },
}));
