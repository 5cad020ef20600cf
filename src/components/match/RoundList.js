import { StyleSheet, View } from 'react-native';
import { AUGMENT_ROUND_LEVELS } from '../../domain/gameRules';
import { useAugment } from '../../hooks/useAugment';
import { useThemeColors } from '../../hooks/useThemeColors';
import { ChevronIcon } from '../../theme/icons';
import { BORDER_WIDTH, RADIUS, ROW, SPACING } from '../../theme/layout';
import { getRoundLabel } from '../../utils/labels';
import AugmentIcon from '../artwork/AugmentIcon';
import AppIcon from '../common/AppIcon';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';
import RoundOutcome from './RoundOutcome';

const RoundRow = ({ round, onPress }) => {
  const augmentId = round.chosenId ?? round.topId;
  const { name } = useAugment(augmentId);
  const { score } = round.rankedAugments.find((rankedAugment) => rankedAugment.augmentId === augmentId);
  return (
    <ListRow
      leading={<AugmentIcon augmentId={augmentId} />}
      title={name}
      subtitle={
        <>
          {getRoundLabel(round.index)} · <RoundOutcome round={round} />
        </>
      }
      trailing={
        <View style={styles.score}>
          <AppText variant="title">{score}</AppText>
          <AppIcon icon={ChevronIcon} size={18} color="textSecondary" />
        </View>
      }
      onPress={onPress}
    />
  );
};

const UpcomingRoundRow = ({ roundIndex, level, isNext }) => {
  const colors = useThemeColors();
  const color = isNext ? 'text' : 'textSecondary';
  return (
    <View style={styles.upcomingRow}>
      <View style={[styles.roundNumber, { borderColor: isNext ? colors.accent : colors.cardBorder }]}>
        <AppText variant="heading" color={color}>
          {roundIndex + 1}
        </AppText>
      </View>
      <AppText variant="small" color={color}>
        {isNext ? `Scan when your level ${level} cards appear` : `Level ${level}`}
      </AppText>
    </View>
  );
};

const RoundList = ({ rounds, onOpenRound }) => (
  <View>
    {rounds.map((round) => (
      <RoundRow key={round.id} round={round} onPress={() => onOpenRound(round.index)} />
    ))}
    {AUGMENT_ROUND_LEVELS.slice(rounds.length).map((level, offset) => (
      <UpcomingRoundRow key={level} roundIndex={rounds.length + offset} level={level} isNext={offset === 0} />
    ))}
  </View>
);

export default RoundList;

const styles = StyleSheet.create({
  score: { ...ROW, gap: SPACING.xs },
  upcomingRow: { ...ROW, paddingVertical: SPACING.md },
  roundNumber: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 46,
    minHeight: 46,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderRadius: RADIUS.button,
  },
});
