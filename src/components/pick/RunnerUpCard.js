import { StyleSheet, View } from 'react-native';
import { useAugment } from '../../hooks/useAugment';
import { ROW, SPACING, WRAPPING_ROW } from '../../theme/layout';
import { getPositionLabel } from '../../utils/labels';
import { wrapWords } from '../../utils/text';
import AugmentIcon from '../artwork/AugmentIcon';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ProgressBar from '../common/ProgressBar';
import { describeCard, REROLL_ADVICE_LABELS, UNRATED_LABEL } from './cardLabels';
import ChoiceMark from './ChoiceMark';
import PositionDiagram from './PositionDiagram';

const NAME_LINE_LENGTH = 16;

const RunnerUpCard = ({ card, onPress }) => {
  const { name } = useAugment(card.augmentId);
  const details = [getPositionLabel(card.position), REROLL_ADVICE_LABELS[card.rerollAdvice]].filter(Boolean);
  return (
    <AppPressable role="radio" aria-label={describeCard(card, name)} aria-checked={card.isChosen} onPress={onPress}>
      <Card borderColor={card.isChosen ? 'text' : 'cardBorder'} style={styles.card}>
        <View style={WRAPPING_ROW}>
          <AugmentIcon augmentId={card.augmentId} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">
              <AppText variant="bodyStrong" color="textSecondary">
                #{card.rank}
              </AppText>{' '}
              {wrapWords(name, NAME_LINE_LENGTH)}
            </AppText>
            <View style={styles.details}>
              <PositionDiagram position={card.position} height={12} fill="text" />
              <AppText variant="footnote" color="textSecondary">
                {details.join(' · ')}
              </AppText>
            </View>
            {!card.isRated && (
              <AppText variant="footnote" color="warning">
                {UNRATED_LABEL}
              </AppText>
            )}
          </View>
          <View style={styles.score}>
            <AppText variant="title">{card.score}</AppText>
            <ChoiceMark isChosen={card.isChosen} />
          </View>
        </View>
        <ProgressBar percent={card.score} />
      </Card>
    </AppPressable>
  );
};

export default RunnerUpCard;

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  text: { flexGrow: 1, maxWidth: '100%', gap: SPACING.xxs },
  details: { ...ROW, gap: SPACING.xs },
  score: { ...ROW, gap: SPACING.sm },
});
