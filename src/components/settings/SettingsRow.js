import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '../../hooks/useThemeColors';
import { ROW, SPACING } from '../../theme/layout';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';
import IconCircle from '../common/IconCircle';

const SettingsRow = ({ icon, fill, title, detail, detailColor = 'textSecondary', trailing, ...pressableProps }) => {
  const colors = useThemeColors();
  const Container = pressableProps.onPress ? AppPressable : View;
  return (
    <Container style={[styles.row, { backgroundColor: colors.surface }]} {...pressableProps}>
      <View style={styles.icon}>
        <IconCircle icon={icon} fill={fill} />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color={detailColor}>
          {detail}
        </AppText>
      </View>
      {trailing}
    </Container>
  );
};

export default SettingsRow;

const styles = StyleSheet.create({
  row: { ...ROW, padding: SPACING.md },
  icon: { alignSelf: 'flex-start' },
  text: { flex: 1, gap: SPACING.xxs },
});
