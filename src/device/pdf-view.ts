import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface PdfViewProps {
  /** A local file, from `Files.getUri`. */
  uri: string;
  accessibilityLabel: string;
  onError(error: unknown): void;
  style?: StyleProp<ViewStyle>;
}

export type PdfView = ComponentType<PdfViewProps>;
