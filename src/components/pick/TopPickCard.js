import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAugment } from '../../hooks/useAugment';
import { useThemeColors } from '../../hooks/useThemeColors';
import { RADIUS, ROW, SPACING, SPREAD_ROW, WRAPPING_ROW } from '../../theme/layout';
import { getNameVariant } from '../../theme/typography';
import { getPositionLabel } from '../../utils/labels';
import { capitalizeWord, wrapWords } from '../../utils/text';
import AugmentIcon from '../artwork/AugmentIcon';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import CornerBrackets from '../common/CornerBrackets';
import { describeCard, getWarningLabels, REROLL_ADVICE_LABELS, UNRATED_LABEL } from './cardLabels';
import ChoiceMark from './ChoiceMark';
import HighlightSweep from './HighlightSweep';
import PositionDiagram from './PositionDiagram';
import ScoreBreakdown from './ScoreBreakdown';

const NAME_LINE_LENGTH = 11;
const COMPACT_NAME_LINE_LENGTH = 18;

const PositionBar = ({ card }) => {
  const colors = useThemeColors();
  return (
    <View style={[styles.positionBar, { backgroundColor: colors.text }]}>
      <View style={styles.position}>
        <PositionDiagram position={card.position} height={22} fill="accentFill" />
        <AppText variant="heading" color="background">
          {getPositionLabel(card.position)} card
        </AppText>
      </View>
      {card.rerollAdvice && (
        <AppText variant="smallStrong" color="background">
          {REROLL_ADVICE_LABELS[card.rerollAdvice]}
        </AppText>
      )}
    </View>
  );
};

const TopPickCard = ({ card, round, isCompact, onPress }) => {
  const { name, tier } = useAugment(card.augmentId);
  const warningLabels = getWarningLabels(round);
  const description = [describeCard(card, name), ...warningLabels, round.reason].join('. ');
  useAnnouncement(description);

  return (
    <AppPressable role="radio" aria-label={description} aria-checked={card.isChosen} onPress={onPress}>
      <Card isHighlighted style={isCompact && styles.compactCard}>
        <HighlightSweep />
        <View style={styles.header}>
          <View style={styles.badges}>
            <Badge variant="filled" label="#1 Top pick" />
            {warningLabels.map((label) => (
              <Badge key={label} variant="warning" label={label} />
            ))}
            {!card.isRated && <Badge label={UNRATED_LABEL} />}
          </View>
          <ChoiceMark isChosen={card.isChosen} />
        </View>
        <View style={styles.summary}>
          <AugmentIcon augmentId={card.augmentId} size={isCompact ? 56 : 72} />
          <View style={styles.name}>
            <AppText variant={getNameVariant(name)}>
              {wrapWords(name, isCompact ? COMPACT_NAME_LINE_LENGTH : NAME_LINE_LENGTH)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {capitalizeWord(tier)}
            </AppText>
          </View>
          <CornerBrackets style={[styles.score, isCompact && styles.compactScore]}>
            <AppText variant="score" color="accent">
              {card.score}
            </AppText>
            <AppText variant="footnote" color="textSecondary">
              of 100
            </AppText>
          </CornerBrackets>
        </View>
        <PositionBar card={card} />
        <AppText variant={isCompact ? 'small' : 'body'}>{round.reason}</AppText>
        <ScoreBreakdown card={card} />
      </Card>
    </AppPressable>
  );
};

export default TopPickCard;

const styles = StyleSheet.create({
  compactCard: { gap: 6, paddingVertical: SPACING.sm },
  header: { ...ROW, alignItems: 'flex-start' },
  badges: { ...WRAPPING_ROW, flex: 1 },
  summary: { ...WRAPPING_ROW, columnGap: SPACING.md },
  name: { flexGrow: 1, maxWidth: '100%' },
  score: { minWidth: 72, padding: SPACING.sm },
  compactScore: { paddingVertical: 0 },
  positionBar: { ...SPREAD_ROW, paddingHorizontal: SPACING.md, paddingVertical: 10, borderRadius: RADIUS.button },
  position: { ...ROW, gap: SPACING.sm, maxWidth: '100%' },
});
