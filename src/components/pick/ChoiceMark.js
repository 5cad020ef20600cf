import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '../../hooks/useThemeColors';
import { CheckIcon } from '../../theme/icons';
import { BORDER_WIDTH, RADIUS } from '../../theme/layout';
import AppIcon from '../common/AppIcon';

const ChoiceMark = ({ isChosen }) => {
  const colors = useThemeColors();
  if (!isChosen) return <View style={[styles.mark, styles.outline, { borderColor: colors.textSecondary }]} />;
  return (
    <View style={[styles.mark, { backgroundColor: colors.text }]}>
      <AppIcon icon={CheckIcon} size={18} color="background" />
    </View>
  );
};

export default ChoiceMark;

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', width: 26, height: 26, borderRadius: RADIUS.pill },
  outline: { borderWidth: BORDER_WIDTH },
});
