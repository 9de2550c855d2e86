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
      // The motion sensor, the default, can rotate the photo of a tilted phone.
      orientationSource="interface"
      // Android's default SurfaceView supports no view layering.
      implementationMode="compatible"
      onStarted={onReady}
      onError={onError}
      style={style}
    />
  );
}
