// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import './src/configure-zod';
import { createNativeDevice } from './src/device/native/native-device';
import { registerApp } from './src/register-app';

registerApp(createNativeDevice());
