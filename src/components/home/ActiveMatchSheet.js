import { useChampion } from '../../hooks/useChampion';
import ChampionPortrait from '../artwork/ChampionPortrait';
import BottomSheet from '../common/BottomSheet';
import Button from '../common/Button';

const ActiveMatchSheet = ({ isVisible, championId, onResume, onEnd, onDismiss }) => {
  const champion = useChampion(championId);
  return (
    <BottomSheet
      isVisible={isVisible}
      illustration={<ChampionPortrait championId={championId} size={56} />}
      title="You have a match open"
      message={`End your ${champion.name} game before you start the next one.`}
      onDismiss={onDismiss}
    >
      <Button label="End it and start a new one" onPress={onEnd} />
      <Button variant="outline" label="Resume it" onPress={onResume} />
    </BottomSheet>
  );
};

export default ActiveMatchSheet;
