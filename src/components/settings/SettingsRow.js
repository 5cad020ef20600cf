import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '../../hooks/useThemeColors';
import { ROW, SPACING, SPREAD_ROW } from '../../theme/layout';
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
        <View style={SPREAD_ROW}>
          <AppText variant="bodyStrong">{title}</AppText>
          {trailing}
        </View>
        <AppText variant="caption" color={detailColor}>
          {detail}
        </AppText>
      </View>
    </Container>
  );
};

export default SettingsRow;

const styles = StyleSheet.create({
  row: { ...ROW, padding: SPACING.md },
  icon: { alignSelf: 'flex-start' },
  text: { flex: 1, gap: SPACING.xxs },
});
