import { StyleSheet, View } from 'react-native';
import { useAugment } from '../../hooks/useAugment';
import { SPACING, SPREAD_ROW } from '../../theme/layout';
import { getRoundLabel } from '../../utils/labels';
import AugmentIcon from '../artwork/AugmentIcon';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import SectionLabel from '../common/SectionLabel';
import RoundOutcome from '../match/RoundOutcome';

const OfferedAugmentRow = ({ rankedAugment, round }) => {
  const { augmentId, score } = rankedAugment;
  const { name } = useAugment(augmentId);
  const isTop = augmentId === round.topId;
  const roles = [isTop && 'Top pick', augmentId === round.chosenId && 'You took this'].filter(Boolean);
  return (
    <ListRow
      leading={<AugmentIcon augmentId={augmentId} size={40} />}
      title={name}
      subtitle={roles.length > 0 && roles.join(' · ')}
      trailing={
        <AppText variant="title" color={isTop ? 'accent' : 'textSecondary'}>
          {score}
        </AppText>
      }
      hasDivider={rankedAugment !== round.rankedAugments.at(-1)}
    />
  );
};

const RoundCard = ({ round }) => (
  <Card style={styles.card}>
    <View style={SPREAD_ROW}>
      <SectionLabel>{getRoundLabel(round.index)}</SectionLabel>
      <RoundOutcome round={round} />
    </View>
    {round.rankedAugments.map((rankedAugment) => (
      <OfferedAugmentRow key={rankedAugment.augmentId} rankedAugment={rankedAugment} round={round} />
    ))}
  </Card>
);

export default RoundCard;

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.xs },
});
