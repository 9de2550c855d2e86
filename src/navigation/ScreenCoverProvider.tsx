import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { IsCoveredContext } from '../components/feedback/IsCoveredContext';

interface ScreenCoverProviderProps {
  children: ReactNode;
}

/** A notification can open a screen above one whose dialog is open. */
export function ScreenCoverProvider({ children }: ScreenCoverProviderProps) {
  const isLocked = useContext(IsCoveredContext);
  const isFocused = useIsFocused();
  return (
    <IsCoveredContext value={isLocked || !isFocused}>
      {children}
    </IsCoveredContext>
  );
}
