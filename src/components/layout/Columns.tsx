import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { scaleSize } from '../../themes/scale';

interface ColumnsProps {
  children: ReactNode;
}

/** Lays its children side by side at equal widths. */
export function Columns({ children }: ColumnsProps) {
  return (
    <View style={styles.row}>
      {Children.map(children, child =>
        child ? <View style={styles.column}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: scaleSize(10) },
  column: { flex: 1 },
});
