import { useState } from 'react';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import Card from '../components/common/Card';
import Screen from '../components/common/Screen';
import Section from '../components/common/Section';
import Skeleton from '../components/common/Skeleton';
import SplitRow from '../components/common/SplitRow';
import HistoryRow from '../components/history/HistoryRow';
import ActiveMatchCard from '../components/home/ActiveMatchCard';
import ActiveMatchSheet from '../components/home/ActiveMatchSheet';
import GameDataNeeded from '../components/home/GameDataNeeded';
import HomeHeader from '../components/home/HomeHeader';
import IntroCard from '../components/home/IntroCard';
import LinkCard from '../components/home/LinkCard';
import Steps from '../components/home/Steps';
import UpdateBanner from '../components/home/UpdateBanner';
import { useCheckForUpdate } from '../hooks/useCheckForUpdate';
import { ROUTES } from '../navigation/routes';
import { useActiveMatch } from '../queries/useActiveMatch';
import { useHistory } from '../queries/useHistory';
import { useHistorySummary } from '../queries/useHistorySummary';
import { useGameDataStore } from '../store/gameDataStore';
import { CameraIcon, ChartIcon, SettingsIcon } from '../theme/icons';
import { formatCount } from '../utils/text';

const RECENT_GAME_COUNT = 3;

const HomeScreen = ({ navigation }) => {
  const { patch, updateStatus, pendingVersion, updateFailure } = useGameDataStore();
  const checkForUpdate = useCheckForUpdate();
  const { data: activeMatch, isPending: isActiveMatchPending } = useActiveMatch();
  const { data: games } = useHistory('all');
  const { data: summary } = useHistorySummary();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (!patch && updateFailure) return <GameDataNeeded updateFailure={updateFailure} onRetry={checkForUpdate} />;

  const header = <HomeHeader version={patch?.version} />;
  const updateBanner = (
    <UpdateBanner
      status={updateStatus}
      version={patch?.version}
      pendingVersion={pendingVersion}
      onRetry={checkForUpdate}
    />
  );

  if (!patch || isActiveMatchPending || !games || !summary) {
    return (
      <Screen>
        {header}
        {updateBanner}
        <Skeleton />
      </Screen>
    );
  }

  const handleNewMatch = () => (activeMatch ? setIsSheetVisible(true) : navigation.navigate(ROUTES.loadingScan));

  const openActiveMatch = (routeName, params) => {
    setIsSheetVisible(false);
    navigation.navigate(routeName, { matchId: activeMatch.id, ...params });
  };

  const footer = (
    <>
      <Button label="New match" icon={CameraIcon} onPress={handleNewMatch} />
      <AppText variant="footnote" color="textSecondary" isCentered>
        Unofficial fan app. Not endorsed by Riot Games.
      </AppText>
    </>
  );

  return (
    <Screen footer={footer}>
      {header}
      {updateBanner}
      {activeMatch ? (
        <>
          <ActiveMatchCard
            match={activeMatch}
            onResume={() => openActiveMatch(ROUTES.matchHub)}
            onEnd={() => openActiveMatch(ROUTES.endMatch)}
          />
          <ActiveMatchSheet
            isVisible={isSheetVisible}
            championId={activeMatch.myChampionId}
            onResume={() => openActiveMatch(ROUTES.matchHub)}
            onEnd={() => openActiveMatch(ROUTES.endMatch, { startsNewMatch: true })}
            onDismiss={() => setIsSheetVisible(false)}
          />
        </>
      ) : (
        <IntroCard showsSteps={games.length === 0} />
      )}
      <SplitRow>
        <LinkCard
          icon={ChartIcon}
          fill="indigo"
          title="History"
          subtitle={formatCount(summary.gameCount, 'game')}
          onPress={() => navigation.navigate(ROUTES.history)}
        />
        <LinkCard
          icon={SettingsIcon}
          fill="orange"
          title="Settings"
          subtitle="Data and privacy"
          onPress={() => navigation.navigate(ROUTES.settings)}
        />
      </SplitRow>
      {games.length === 0 && activeMatch && (
        <Section title="How it works">
          <Card>
            <Steps />
          </Card>
        </Section>
      )}
      {games.length > 0 && (
        <Section title="Recent games">
          {games.slice(0, RECENT_GAME_COUNT).map((game) => (
            <HistoryRow
              key={game.id}
              game={game}
              onPress={() => navigation.navigate(ROUTES.matchDetail, { matchId: game.id })}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
};

export default HomeScreen;
