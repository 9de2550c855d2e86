import { useEffect, useState, type RefObject } from 'react';
import type { Unsubscribe } from '../../../src/device/types';
import {
  CONTROLS_READY_EVENT,
  type PhoneControls,
} from '../simulator/phone-controls';
import type { PhoneState } from '../simulator/phone-state';

export interface ConnectedPhone {
  state: PhoneState;
  controls: PhoneControls;
}

/** Follows the stand-ins inside the iframe, across restarts of the app. */
export function usePhone(
  frameRef: RefObject<HTMLIFrameElement | null>,
): ConnectedPhone | null {
  const [phone, setPhone] = useState<ConnectedPhone | null>(null);

  useEffect(() => {
    let unsubscribe: Unsubscribe | undefined;

    function connectToPhone() {
      const controls = frameRef.current?.contentWindow?.phoneControls;
      if (controls) {
        setPhone({ controls, state: controls.getState() });
        unsubscribe = controls.subscribe(() =>
          setPhone({ controls, state: controls.getState() }),
        );
      }
    }

    window.addEventListener(CONTROLS_READY_EVENT, connectToPhone);
    return () => {
      window.removeEventListener(CONTROLS_READY_EVENT, connectToPhone);
      unsubscribe?.();
    };
  }, [frameRef]);

  return phone;
}
