import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import SegmentedControl from '../components/common/SegmentedControl';
import Skeleton from '../components/common/Skeleton';
import HistoryRow from '../components/history/HistoryRow';
import WinRateCard from '../components/history/WinRateCard';
import { ROUTES } from '../navigation/routes';
import { useActiveMatch } from '../queries/useActiveMatch';
import { useHistory } from '../queries/useHistory';
import { useHistorySummary } from '../queries/useHistorySummary';
import { CameraIcon, ChartIcon, CheckIcon, RouteIcon } from '../theme/icons';
import { GUTTER, SPACING } from '../theme/layout';

const FILTER_LABELS = { all: 'All', followed: 'Followed', notFollowed: 'Not followed' };

const EMPTY_STATES = {
  all: {
    icon: ChartIcon,
    title: 'No games yet — start a match',
    message: 'Mark each game as a win or a loss to see whether the top pick pays off.',
  },
  followed: {
    icon: CheckIcon,
    title: 'No followed games yet',
    message: 'Games where you took every top pick show up here.',
  },
  notFollowed: {
    icon: RouteIcon,
    title: 'No games your own way yet',
    message: 'Games where you passed on a top pick show up here.',
  },
};

const HistoryScreen = ({ navigation }) => {
  const [filter, setFilter] = useState('all');
  const { data: games, hasNextPage, isFetching, fetchNextPage } = useHistory(filter);
  const { data: summary } = useHistorySummary();
  const { data: activeMatch } = useActiveMatch();
  const header = <ScreenHeader title="History" />;

  if (!games || !summary) {
    return (
      <Screen header={header}>
        <Skeleton />
      </Screen>
    );
  }

  if (summary.gameCount === 0) {
    const playButton = activeMatch ? (
      <Button label="Resume match" onPress={() => navigation.replace(ROUTES.matchHub, { matchId: activeMatch.id })} />
    ) : (
      <Button label="New match" icon={CameraIcon} onPress={() => navigation.replace(ROUTES.loadingScan)} />
    );
    return (
      <Screen header={header} footer={playButton}>
        <EmptyState {...EMPTY_STATES.all} />
      </Screen>
    );
  }

  const isFilterEmpty = games.length === 0 && !isFetching;
  const showAllButton = <Button variant="outline" label="Show all games" onPress={() => setFilter('all')} />;

  return (
    <Screen header={header} footer={isFilterEmpty && showAllButton} hasOwnScroll>
      <FlashList
        data={games}
        keyExtractor={(game) => game.id}
        renderItem={({ item: game }) => (
          <HistoryRow game={game} onPress={() => navigation.navigate(ROUTES.matchDetail, { matchId: game.id })} />
        )}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <WinRateCard summary={summary} />
            <SegmentedControl labels={FILTER_LABELS} selectedValue={filter} onChange={setFilter} />
          </View>
        }
        ListEmptyComponent={isFilterEmpty ? <EmptyState {...EMPTY_STATES[filter]} /> : null}
        contentContainerStyle={styles.listContent}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => hasNextPage && fetchNextPage({ cancelRefetch: false })}
      />
    </Screen>
  );
};

export default HistoryScreen;

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.md, paddingVertical: SPACING.sm },
  listContent: { paddingHorizontal: GUTTER },
});
