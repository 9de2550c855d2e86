import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../themes/create-themed-styles';

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: {
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.divider,
  },
}));
