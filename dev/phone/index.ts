import 'react-native-get-random-values';
import '../../src/configure-zod';
import { DevSettings } from 'react-native';
import { createNativeDevice } from '../../src/device/native/native-device';
import { registerApp } from '../../src/register-app';
import { createLocalPush } from '../push/local-push';

const push = createLocalPush();

DevSettings.addMenuItem('Push: test message', push.sendTestMessage);
DevSettings.addMenuItem('Push: arrive on site', push.sendSiteArrival);

registerApp({ ...createNativeDevice(), push });
