import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '../../hooks/useThemeColors';
import { ROW } from '../../theme/layout';

const LabeledDivider = ({ children }) => {
  const colors = useThemeColors();
  const lineStyle = [styles.line, { backgroundColor: colors.divider }];
  return (
    <View style={ROW}>
      <View style={lineStyle} />
      {children}
      <View style={lineStyle} />
    </View>
  );
};

export default LabeledDivider;

const styles = StyleSheet.create({
  line: { flex: 1, height: 1 },
});
