import { useState } from 'react';
import { isLocationAllowed } from '../../services/tracking/phone-conditions';
import { usePermission } from '../app/usePermission';

export interface LocationConsent {
  isDisclosureVisible: boolean;
  /** The system shows no prompt, so accepting opens its settings. */
  isBlocked: boolean;
  showDisclosure(): void;
  dismissDisclosure(): void;
  acceptDisclosure(): Promise<void>;
}

/** The only path to the background location prompt: a disclosure precedes it. */
export function useLocationConsent(): LocationConsent {
  const foreground = usePermission('location');
  const background = usePermission('backgroundLocation');
  const [isDisclosureVisible, setIsDisclosureVisible] = useState(false);
  const isBlocked = [foreground.status, background.status].includes('blocked');

  async function requestBackgroundLocation() {
    const status = await foreground.requestPermission();
    return isLocationAllowed(status) ? background.requestPermission() : status;
  }

  async function acceptDisclosure(): Promise<void> {
    if (isBlocked) {
      setIsDisclosureVisible(false);
      await background.openSettings();
      return;
    }
    // Android reveals a block only on request. The disclosure then stays open,
    // and offers the settings.
    const status = await requestBackgroundLocation();
    setIsDisclosureVisible(status === 'blocked');
  }

  return {
    isDisclosureVisible,
    isBlocked,
    showDisclosure: () => setIsDisclosureVisible(true),
    dismissDisclosure: () => setIsDisclosureVisible(false),
    acceptDisclosure,
  };
}
