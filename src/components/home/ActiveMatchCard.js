import { StyleSheet, View } from 'react-native';
import { isMatchStale } from '../../domain/match/staleness';
import { useChampion } from '../../hooks/useChampion';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { SPACING, SPREAD_ROW, WRAPPING_ROW } from '../../theme/layout';
import { getNameVariant } from '../../theme/typography';
import { formatElapsedTime } from '../../utils/dates';
import ChampionPortrait from '../artwork/ChampionPortrait';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import SectionLabel from '../common/SectionLabel';
import SplitRow from '../common/SplitRow';

const ActiveMatchCard = ({ match, onResume, onEnd }) => {
  const champion = useChampion(match.myChampionId);
  const nowMs = useCurrentTime();
  const isStale = isMatchStale(match, nowMs);
  const statusColor = isStale ? 'warning' : 'accent';
  return (
    <Card isHighlighted={!isStale} borderColor={statusColor}>
      <View style={SPREAD_ROW}>
        <SectionLabel color={statusColor}>{isStale ? 'Still playing?' : 'Match in progress'}</SectionLabel>
        <AppText variant="caption" color="textSecondary">
          {formatElapsedTime(match.createdAt, nowMs)}
        </AppText>
      </View>
      <View style={styles.matchup}>
        <ChampionPortrait championId={match.myChampionId} size={62} />
        <View style={styles.details}>
          <AppText variant={getNameVariant(champion.name)}>{champion.name}</AppText>
          <View style={styles.opponents}>
            <AppText variant="caption" color="textSecondary">
              vs
            </AppText>
            {match.enemyIds.map((championId, index) => (
              <ChampionPortrait key={index} championId={championId} size={30} />
            ))}
          </View>
        </View>
      </View>
      <SplitRow>
        <Button variant="outline" label="Resume match" onPress={onResume} />
        {isStale && <Button label="Close match" onPress={onEnd} />}
      </SplitRow>
    </Card>
  );
};

export default ActiveMatchCard;

const styles = StyleSheet.create({
  matchup: { ...WRAPPING_ROW, columnGap: SPACING.md },
  details: { maxWidth: '100%', gap: SPACING.xs },
  opponents: { ...WRAPPING_ROW, columnGap: SPACING.xs },
});
