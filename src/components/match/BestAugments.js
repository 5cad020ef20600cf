import { AUGMENT_TIERS } from '../../domain/bundleFormat';
import { useAugment } from '../../hooks/useAugment';
import { SparklesIcon } from '../../theme/icons';
import { capitalizeWord } from '../../utils/text';
import AugmentIcon from '../artwork/AugmentIcon';
import AppText from '../common/AppText';
import EmptyState from '../common/EmptyState';
import ListRow from '../common/ListRow';
import Section from '../common/Section';

const BestAugmentRow = ({ augmentId, score, reason }) => {
  const { name } = useAugment(augmentId);
  return (
    <ListRow
      leading={<AugmentIcon augmentId={augmentId} />}
      title={name}
      description={reason}
      trailing={<AppText variant="title">{score}</AppText>}
    />
  );
};

/** `listAugments(tier)` returns that tier's best augments, best first. */
const BestAugments = ({ listAugments }) => {
  const sections = AUGMENT_TIERS.map((tier) => ({ tier, augments: listAugments(tier) }))
    .filter(({ augments }) => augments.length > 0)
    .reverse();

  if (sections.length === 0) {
    return (
      <EmptyState
        icon={SparklesIcon}
        title="No data yet"
        message="This patch has no augment ratings for your champion."
      />
    );
  }
  return sections.map(({ tier, augments }) => (
    <Section key={tier} title={capitalizeWord(tier)}>
      {augments.map((augment) => (
        <BestAugmentRow key={augment.augmentId} {...augment} />
      ))}
    </Section>
  ));
};

export default BestAugments;
