import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/layout';

/** Lays out two children in equal columns, and stacks them when their text no longer fits. */
const SplitRow = ({ children }) => (
  <View style={styles.row}>
    {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
  </View>
);

export default SplitRow;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  column: { flexGrow: 1, justifyContent: 'center', minWidth: '48%', maxWidth: '100%' },
});
