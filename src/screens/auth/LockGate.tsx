import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IsCoveredContext } from '../../components/feedback/IsCoveredContext';
import { useStoreSelector } from '../../hooks/app/useStoreSelector';
import { LockScreen } from './LockScreen';

interface LockGateProps {
  children: ReactNode;
}

/** Covers `children` while the app is locked. They stay mounted, so forms survive. */
export function LockGate({ children }: LockGateProps) {
  const isCovered = useStoreSelector(
    ({ auth }) => auth.employeeId !== null && auth.isLocked,
  );
  return (
    <View style={styles.container}>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.container, isCovered && styles.covered]}
      >
        <IsCoveredContext value={isCovered}>{children}</IsCoveredContext>
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
