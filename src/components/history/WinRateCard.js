import { StyleSheet, View } from 'react-native';
import { getWinRatePercent, isSampleTooSmall } from '../../domain/match/winRate';
import { SPREAD_ROW } from '../../theme/layout';
import { formatCount } from '../../utils/text';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ProgressBar from '../common/ProgressBar';

const WinRateBar = ({ label, record, color }) => {
  const percent = getWinRatePercent(record);
  return (
    <View style={styles.bar}>
      <View style={SPREAD_ROW}>
        <View style={styles.labels}>
          <AppText variant="smallStrong">{label}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatCount(record.winCount, 'win')} in {formatCount(record.gameCount, 'game')}
          </AppText>
        </View>
        <AppText variant="headline" color={color}>
          {percent === null ? '—' : `${percent}%`}
        </AppText>
      </View>
      <ProgressBar percent={percent ?? 0} color={color} />
    </View>
  );
};

const WinRateCard = ({ summary }) => (
  <Card>
    <AppText variant="heading" role="heading">
      Your win rate
    </AppText>
    <WinRateBar label="Followed every top pick" record={summary.followed} color="accent" />
    <WinRateBar label="Went your own way" record={summary.notFollowed} color="text" />
    {isSampleTooSmall(summary) && (
      <AppText variant="caption" color="textSecondary">
        Too few games to tell yet.
      </AppText>
    )}
  </Card>
);

export default WinRateCard;

const styles = StyleSheet.create({
  bar: { gap: 6 },
  labels: { maxWidth: '100%' },
});
