import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useSyncExternalStore,
} from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type {
  Camera,
  Selfie,
  ViewfinderProps,
} from '../../../src/device/camera';
import {
  drawCameraScene,
  SCENE_HEIGHT,
  SCENE_WIDTH,
} from '../../demo/camera-scene';
import type { PhoneState } from '../simulator/phone-state';
import type { PhoneStore } from '../simulator/phone-store';

const FAILURE_MESSAGE = 'The camera is unavailable: isCameraWorking is false.';

function getSceneUri(faceCount: number): string {
  return `data:image/svg+xml;base64,${btoa(drawCameraScene(faceCount))}`;
}

async function captureSelfie({
  faceCount,
  isCameraWorking,
}: PhoneState): Promise<Selfie> {
  if (!isCameraWorking) {
    throw new Error(FAILURE_MESSAGE);
  }
  const scene = document.createElement('img');
  scene.src = getSceneUri(faceCount);
  await scene.decode();
  const canvas = new OffscreenCanvas(SCENE_WIDTH, SCENE_HEIGHT);
  canvas.getContext('2d')?.drawImage(scene, 0, 0);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
  return { uri: URL.createObjectURL(jpeg), faceCount };
}

export function createCamera(store: PhoneStore): Camera {
  function Viewfinder({
    ref,
    isActive,
    onReady,
    onError,
    style,
  }: ViewfinderProps) {
    const { faceCount, isCameraWorking } = useSyncExternalStore(
      store.subscribe,
      store.getState,
    );
    const reportStatus = useEffectEvent((isWorking: boolean) =>
      isWorking ? onReady() : onError(new Error(FAILURE_MESSAGE)),
    );

    useImperativeHandle(ref, () => ({
      captureSelfie: () => captureSelfie(store.getState()),
    }));

    useEffect(() => {
      if (isActive) {
        reportStatus(isCameraWorking);
      }
    }, [isActive, isCameraWorking]);

    return (
      <View style={style}>
        <Image
          source={{ uri: getSceneUri(faceCount) }}
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }

  return { Viewfinder };
}
