import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../pdf-view';

const FIT_POLICY_WIDTH = 0;

export function PdfView({
  uri,
  accessibilityLabel,
  onError,
  style,
}: PdfViewProps) {
  return (
    <View accessibilityLabel={accessibilityLabel} style={style}>
      <Pdf
        source={{ uri }}
        trustAllCerts={false}
        fitPolicy={FIT_POLICY_WIDTH}
        onError={onError}
        style={styles.document}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  document: { flex: 1, backgroundColor: 'transparent' },
});
