import { StyleSheet, View } from 'react-native';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import IconButton from '../components/common/IconButton';
import SaveErrorBanner from '../components/common/SaveErrorBanner';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import SplitRow from '../components/common/SplitRow';
import RunnerUpCard from '../components/pick/RunnerUpCard';
import TopPickCard from '../components/pick/TopPickCard';
import { getPickCards, isLatestRound } from '../domain/match/pickCards';
import { useGameData } from '../hooks/useGameData';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useOfferEntryRoute } from '../hooks/useOfferEntryRoute';
import { ROUTES } from '../navigation/routes';
import { useChooseAugment } from '../queries/mutations/useChooseAugment';
import { EditIcon, RefreshIcon } from '../theme/icons';
import { SPACING } from '../theme/layout';
import { getRoundLabel } from '../utils/labels';

const PickResultScreen = ({ navigation, route, match }) => {
  const { roundIndex } = route.params;
  const gameData = useGameData();
  const isLandscape = useIsLandscape();
  const offerEntryRoute = useOfferEntryRoute();
  const chooseAugment = useChooseAugment();

  const round = match.rounds[roundIndex];
  const [topCard, ...otherCards] = getPickCards(round, match, gameData);

  const openScreen = (routeName, params) =>
    navigation.navigate(routeName, { matchId: match.id, roundIndex, ...params });
  const handleChoose = ({ augmentId }) => chooseAugment.mutate({ roundId: round.id, augmentId });

  const correctButton = (
    <IconButton
      icon={EditIcon}
      label="Fix a misread card"
      onPress={() => openScreen(ROUTES.manualOffer, { isCorrection: true })}
    />
  );

  const footer = (
    <>
      <SaveErrorBanner mutation={chooseAugment} />
      <SplitRow>
        {isLatestRound(round, match) && (
          <Button variant="outline" icon={RefreshIcon} label="Rerolled" onPress={() => openScreen(offerEntryRoute)} />
        )}
        <Button label="Done" onPress={() => navigation.popTo(ROUTES.matchHub, { matchId: match.id })} />
      </SplitRow>
    </>
  );

  return (
    <Screen header={<ScreenHeader title={getRoundLabel(roundIndex)} action={correctButton} />} footer={footer}>
      <View role="radiogroup" style={[styles.cards, isLandscape && styles.landscapeCards]}>
        <View style={isLandscape && styles.landscapeColumn}>
          <TopPickCard
            key={topCard.augmentId}
            card={topCard}
            round={round}
            isCompact={isLandscape}
            onPress={() => handleChoose(topCard)}
          />
        </View>
        <View style={[styles.cards, isLandscape && styles.landscapeColumn]}>
          {otherCards.map((card) => (
            <RunnerUpCard key={card.augmentId} card={card} onPress={() => handleChoose(card)} />
          ))}
          <AppText variant="caption" color="textSecondary" isCentered>
            {round.chosenId ? 'Your pick is saved' : 'Tap the augment you took'}
          </AppText>
        </View>
      </View>
    </Screen>
  );
};

export default PickResultScreen;

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  landscapeCards: { flexDirection: 'row' },
  landscapeColumn: { flex: 1 },
});
