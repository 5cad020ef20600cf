import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '../../hooks/useThemeColors';
import { RADIUS } from '../../theme/layout';

const ProgressBar = ({ percent, color = 'textSecondary' }) => {
  const colors = useThemeColors();
  return (
    <View style={[styles.bar, { backgroundColor: colors.divider }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
};

export default ProgressBar;

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.pill },
});
