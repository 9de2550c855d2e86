import { useRef, useState } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';

const MAX_PINCH_SCALE = 4;

interface ZoomablePhotoProps {
  uri: string;
  label: string;
  /** 1 fits the photo to the screen. */
  zoomFactor: number;
  onError(): void;
}

/** A ScrollView zooms only on iOS, so the photo is resized inside one per axis. */
export function ZoomablePhoto({
  uri,
  label,
  zoomFactor,
  onError,
}: ZoomablePhotoProps) {
  const verticalScrollRef = useRef<ScrollView>(null);
  const horizontalScrollRef = useRef<ScrollView>(null);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const photoSize = {
    width: viewport.width * zoomFactor,
    height: viewport.height * zoomFactor,
  };

  function scrollToCenter() {
    const x = (photoSize.width - viewport.width) / 2;
    const y = (photoSize.height - viewport.height) / 2;
    horizontalScrollRef.current?.scrollTo({ x, animated: false });
    verticalScrollRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <ScrollView
      ref={verticalScrollRef}
      maximumZoomScale={MAX_PINCH_SCALE}
      onLayout={event => setViewport(event.nativeEvent.layout)}
      style={styles.viewport}
    >
      <ScrollView
        ref={horizontalScrollRef}
        horizontal
        onContentSizeChange={scrollToCenter}
      >
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          // Android would otherwise downsample it to the unzoomed size.
          resizeMethod="scale"
          onError={onError}
          style={photoSize}
        />
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
});
