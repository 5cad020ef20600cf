import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/layout';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconCircle from '../common/IconCircle';

const LinkCard = ({ icon, fill, title, subtitle, onPress }) => (
  <AppPressable aria-label={`${title}, ${subtitle}`} onPress={onPress}>
    <Card style={styles.card}>
      <IconCircle icon={icon} fill={fill} />
      <View>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
    </Card>
  </AppPressable>
);

export default LinkCard;

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
