import { useEffect, useState } from 'react';
import { useDevice } from './useDevice';

export function useIsScreenReaderEnabled(): boolean {
  const { system } = useDevice();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => system.watchScreenReader(setIsEnabled), [system]);
  return isEnabled;
}
