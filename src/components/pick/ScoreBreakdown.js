import { StyleSheet, View } from 'react-native';
import { SPACING, WRAPPING_ROW } from '../../theme/layout';
import { formatEnemyTagCount } from '../../utils/labels';
import { formatSignedNumber } from '../../utils/text';
import AppText from '../common/AppText';

const Term = ({ label, value, valueColor }) => (
  <AppText variant="caption" color="textSecondary">
    {label}{' '}
    <AppText variant="captionStrong" color={valueColor}>
      {value}
    </AppText>
  </AppText>
);

const ScoreBreakdown = ({ card }) => (
  <View style={styles.terms}>
    <Term label={card.isRated ? 'Champion fit' : 'Default score'} value={card.baseScore} />
    {card.adjustments.map((adjustment) => (
      <Term
        key={adjustment.enemyTag}
        label={formatEnemyTagCount(adjustment)}
        value={formatSignedNumber(adjustment.delta)}
        valueColor={adjustment.delta > 0 ? 'accent' : 'danger'}
      />
    ))}
    {card.adjustments.length === 0 && <Term label="Opponents" value={formatSignedNumber(0)} />}
  </View>
);

export default ScoreBreakdown;

const styles = StyleSheet.create({
  terms: { ...WRAPPING_ROW, columnGap: SPACING.lg },
});
