import { useRoute } from '@react-navigation/native';
import { useImperativeHandle, useState } from 'react';
import { MAX_OFFER_SIZE, MIN_OFFER_SIZE } from '../../src/domain/gameRules';
import { useGameData } from '../../src/hooks/useGameData';
import { useMatch } from '../../src/queries/useMatch';
import { useDevStore, useSwitch } from '../devStore';
import { createSampleOffer, rerollCard } from '../samples/offer.mjs';
import { layOutOffer } from '../samples/offerLayout.mjs';
import { toRecognizedLines } from '../samples/sceneLayout.mjs';
import OfferCard from './OfferCard';
import RerollButton from './RerollButton';
import { measureText } from './sceneStyle';
import SceneText from './SceneText';

const OfferCards = ({ ref, match, roundIndex, cardCount }) => {
  const gameData = useGameData();
  const hasGlare = useSwitch('hasGlare');
  // The scan must not finish while the developer is changing a switch or choosing a screenshot.
  const isPaused = useDevStore((state) => state.isSheetOpen || state.isFileDialogOpen);

  // The round is already stored when the player tapped "Rerolled".
  const [storedRound] = useState(match.rounds.find((round) => round.index === roundIndex));
  const [offers, setOffers] = useState(() =>
    storedRound
      ? [...storedRound.supersededOffers, storedRound.offered]
      : [createSampleOffer({ match, roundIndex, cardCount }, gameData)],
  );
  const offer = offers.at(-1);
  const [focusedCardCount, setFocusedCardCount] = useState(storedRound ? offer.length : 0);

  const titles = offer.map((augmentId) => gameData.getAugment(augmentId).name);
  const cards = layOutOffer(titles, measureText);
  const glareCard = hasGlare ? cards.at(-1) : null;
  const getLines = (focusedCount) =>
    cards.flatMap((card, cardIndex) =>
      card.titleLines.map((line) => ({ ...line, isBlurred: cardIndex >= focusedCount || card === glareCard })),
    );

  useImperativeHandle(ref, () => ({
    /** Each capture brings one more title into focus. */
    captureScene: () => {
      const nextCount = isPaused ? 0 : Math.min(focusedCardCount + 1, cards.length);
      setFocusedCardCount(nextCount);
      return { sampleLines: toRecognizedLines(getLines(nextCount)) };
    },
  }));

  const handleReroll = (cardIndex) => {
    setOffers([...offers, rerollCard({ match, roundIndex, offers, cardIndex }, gameData)]);
    // Refocusing every title leaves time to reroll a second card.
    setFocusedCardCount(0);
  };

  return (
    <>
      {cards.map(({ box }, cardIndex) => (
        <OfferCard key={cardIndex} augmentId={offer[cardIndex]} box={box}>
          <RerollButton
            cardIndex={cardIndex}
            isHighlighted={Boolean(storedRound)}
            disabled={offer[cardIndex] !== offers[0][cardIndex]}
            onPress={() => handleReroll(cardIndex)}
          />
        </OfferCard>
      ))}
      <SceneText lines={getLines(focusedCardCount)} glareLine={glareCard?.titleLines.at(-1)} />
    </>
  );
};

const OfferScene = ({ ref }) => {
  const { matchId, roundIndex } = useRoute().params;
  const { data: match } = useMatch(matchId);
  const cardCount = useSwitch('hasFourCards') ? MAX_OFFER_SIZE : MIN_OFFER_SIZE;
  return match && <OfferCards key={cardCount} ref={ref} match={match} roundIndex={roundIndex} cardCount={cardCount} />;
};

export default OfferScene;
