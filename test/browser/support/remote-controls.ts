import type { Page } from 'playwright-core';
import type { PhoneControls } from '../../../dev/preview/simulator/phone-controls';

type MethodName = Exclude<keyof PhoneControls, 'subscribe'>;

/** The page's `PhoneControls`, with every method made asynchronous. */
export function createRemoteControls(page: Page) {
  function bindMethod<Name extends MethodName>(name: Name) {
    return (
      ...args: Parameters<PhoneControls[Name]>
    ): Promise<Awaited<ReturnType<PhoneControls[Name]>>> =>
      page.evaluate(`phoneControls.${name}(...${JSON.stringify(args)})`);
  }

  return {
    getState: bindMethod('getState'),
    setState: bindMethod('setState'),
    setPermission: bindMethod('setPermission'),
    setPosition: bindMethod('setPosition'),
    setClock: bindMethod('setClock'),
    enterGeofence: bindMethod('enterGeofence'),
    runPeriodicTask: bindMethod('runPeriodicTask'),
    pressNotification: bindMethod('pressNotification'),
    sendPush: bindMethod('sendPush'),
    sendTestMessage: bindMethod('sendTestMessage'),
    sendSiteArrival: bindMethod('sendSiteArrival'),
    closeSettings: bindMethod('closeSettings'),
  };
}
