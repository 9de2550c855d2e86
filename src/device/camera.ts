import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface Selfie {
  /** Temporary file: an upright JPEG of about 100 KB. */
  uri: string;
  /** Number of faces detected in the file at `uri`. */
  faceCount: number;
}

export interface ViewfinderHandle {
  /** Valid after `onReady`. Rejects when capture or detection fails. */
  captureSelfie(): Promise<Selfie>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isActive: boolean;
  onReady(): void;
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}

export interface Camera {
  /** Live view of the front camera. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
