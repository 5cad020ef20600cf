import AppText from '../common/AppText';

const getOutcome = (round) => {
  if (round.chosenId === null) return { label: 'Pick not marked', color: 'warning' };
  if (round.isFollowed) return { label: 'Followed top pick', color: 'accent' };
  return { label: 'Your own pick', color: 'textSecondary' };
};

const RoundOutcome = ({ round }) => {
  const { label, color } = getOutcome(round);
  return (
    <AppText variant="caption" color={color}>
      {label}
    </AppText>
  );
};

export default RoundOutcome;
