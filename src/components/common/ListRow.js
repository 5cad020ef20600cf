import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '../../hooks/useThemeColors';
import { ROW, SPACING, SPREAD_ROW } from '../../theme/layout';
import AppPressable from './AppPressable';
import AppText from './AppText';

/** `subtitle` is a few words beside `trailing`; `description` is a sentence that spans the row. */
const ListRow = ({ leading, title, subtitle, description, trailing, hasDivider = true, ...pressableProps }) => {
  const colors = useThemeColors();
  const Container = pressableProps.onPress ? AppPressable : View;
  return (
    <Container style={[styles.row, hasDivider && styles.divider, { borderColor: colors.divider }]} {...pressableProps}>
      <View style={description && styles.topAligned}>{leading}</View>
      <View style={styles.content}>
        <View style={SPREAD_ROW}>
          <View style={styles.titles}>
            <AppText variant="bodyStrong">{title}</AppText>
            {subtitle && (
              <AppText variant="caption" color="textSecondary">
                {subtitle}
              </AppText>
            )}
          </View>
          {trailing}
        </View>
        {description && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
    </Container>
  );
};

export default ListRow;

const styles = StyleSheet.create({
  row: { ...ROW, paddingVertical: SPACING.md },
  divider: { borderBottomWidth: 1 },
  topAligned: { alignSelf: 'flex-start' },
  content: { flex: 1, gap: SPACING.xxs },
  titles: { maxWidth: '100%', gap: SPACING.xxs },
});
