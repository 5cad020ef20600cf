import { Fragment, useState } from 'react';
import Button from '../components/common/Button';
import Card from '../components/common/Card';
import IconButton from '../components/common/IconButton';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import SegmentedControl from '../components/common/SegmentedControl';
import SplitRow from '../components/common/SplitRow';
import BestAugments from '../components/match/BestAugments';
import ItemBuild from '../components/match/ItemBuild';
import MatchupHeading from '../components/match/MatchupHeading';
import RoundList from '../components/match/RoundList';
import TeamRow from '../components/match/TeamRow';
import { getBestAugments } from '../domain/advice/bestAugments';
import { getItemBuild } from '../domain/advice/itemBuild';
import { useGameData } from '../hooks/useGameData';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useOfferEntryRoute } from '../hooks/useOfferEntryRoute';
import { ROUTES } from '../navigation/routes';
import { CameraIcon, EditIcon, SearchIcon } from '../theme/icons';

const SEGMENT_LABELS = { rounds: 'Rounds', items: 'Items', bestAugments: 'Best augments' };
const BEST_AUGMENTS_PER_TIER = 5;

const MatchHubScreen = ({ navigation, match }) => {
  const gameData = useGameData();
  const isLandscape = useIsLandscape();
  const offerEntryRoute = useOfferEntryRoute();
  const [segment, setSegment] = useState('rounds');

  const openScreen = (routeName, params) => navigation.navigate(routeName, { matchId: match.id, ...params });
  const handleNextRound = () => openScreen(offerEntryRoute, { roundIndex: match.rounds.length });

  const editButton = (
    <IconButton icon={EditIcon} label="Edit champions" onPress={() => openScreen(ROUTES.editChampions)} />
  );

  const FooterLayout = isLandscape ? SplitRow : Fragment;
  const footer = (
    <FooterLayout>
      {offerEntryRoute === ROUTES.augmentScan ? (
        <Button label="Scan augments" icon={CameraIcon} onPress={handleNextRound} />
      ) : (
        <Button label="Choose augments" icon={SearchIcon} onPress={handleNextRound} />
      )}
      <Button variant="plain" label="End match" onPress={() => openScreen(ROUTES.endMatch)} />
    </FooterLayout>
  );

  return (
    <Screen
      header={<ScreenHeader title="Match" action={editButton} />}
      toolbar={<SegmentedControl labels={SEGMENT_LABELS} selectedValue={segment} onChange={setSegment} />}
      footer={footer}
      scrollKey={segment}
    >
      {segment === 'rounds' && (
        <>
          <Card>
            <MatchupHeading roster={match} />
            <TeamRow label="Against" championIds={match.enemyIds} />
          </Card>
          <RoundList
            rounds={match.rounds}
            onOpenRound={(roundIndex) => openScreen(ROUTES.pickResult, { roundIndex })}
          />
        </>
      )}
      {segment === 'items' && <ItemBuild stages={getItemBuild(match, gameData)} />}
      {segment === 'bestAugments' && (
        <BestAugments
          listAugments={(tier) => getBestAugments({ tier, limit: BEST_AUGMENTS_PER_TIER }, match, gameData)}
        />
      )}
    </Screen>
  );
};

export default MatchHubScreen;
