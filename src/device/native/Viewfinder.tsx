import { useImperativeHandle } from 'react';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { ViewfinderProps } from '../camera';
import { captureSelfie } from './selfie';

export function Viewfinder({
  ref,
  isActive,
  onReady,
  onError,
  style,
}: ViewfinderProps) {
  // targetResolution is compared by reference; a literal would rebuild the
  // output at every render.
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.HD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(
    ref,
    () => ({ captureSelfie: () => captureSelfie(photoOutput) }),
    [photoOutput],
  );

  return (
    <Camera
      device="front"
      isActive={isActive}
      outputs={[photoOutput]}
      resizeMode="cover"
      onStarted={onReady}
      onError={onError}
      style={style}
    />
  );
}
