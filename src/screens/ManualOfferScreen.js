import { useState } from 'react';
import AugmentIcon from '../components/artwork/AugmentIcon';
import AppText from '../components/common/AppText';
import Badge from '../components/common/Badge';
import Button from '../components/common/Button';
import IconButton from '../components/common/IconButton';
import SaveErrorBanner from '../components/common/SaveErrorBanner';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import SearchList from '../components/common/SearchList';
import OfferSlots from '../components/scan/OfferSlots';
import { MAX_OFFER_SIZE, MIN_OFFER_SIZE } from '../domain/gameRules';
import { createOfferDraft } from '../domain/match/offers';
import { fillSlot, findEmptySlotIndex, isOnlySlotLeft } from '../domain/match/slots';
import { useGameData } from '../hooks/useGameData';
import { useSubmitOffer } from '../hooks/useSubmitOffer';
import { ROUTES } from '../navigation/routes';
import { AddIcon, CameraIcon, RemoveIcon } from '../theme/icons';
import { getPositionLabel, getRoundLabel } from '../utils/labels';
import { capitalizeWord } from '../utils/text';

const ManualOfferScreen = ({ navigation, route, match }) => {
  const { roundIndex, augmentIds: scannedIds = [], isCorrection = false } = route.params;
  const gameData = useGameData();
  const submitOffer = useSubmitOffer({ match, roundIndex, isCorrection, source: 'manual' });
  const storedOffer = match.rounds[roundIndex]?.offered;
  const [augmentIds, setAugmentIds] = useState(createOfferDraft(scannedIds.some(Boolean) ? scannedIds : storedOffer));
  const [selectedIndex, setSelectedIndex] = useState(findEmptySlotIndex(augmentIds) ?? 0);

  const getSlotLabel = (index) => getPositionLabel({ index, offerSize: augmentIds.length });

  const updateOffer = (nextIds) => {
    setAugmentIds(nextIds);
    setSelectedIndex(findEmptySlotIndex(nextIds, selectedIndex) ?? Math.min(selectedIndex, nextIds.length - 1));
    submitOffer.clearError();
  };

  const getRowProps = (augment) => {
    const slotIndex = augmentIds.indexOf(augment.id);
    const isOffered = slotIndex !== -1;
    return {
      leading: <AugmentIcon augmentId={augment.id} />,
      subtitle: capitalizeWord(augment.tier),
      trailing: isOffered && <Badge variant="positive" label={getSlotLabel(slotIndex)} />,
      disabled: isOffered,
    };
  };

  const scanButton = !isCorrection && (
    <IconButton
      icon={CameraIcon}
      label="Scan instead"
      onPress={() => navigation.replace(ROUTES.augmentScan, { matchId: match.id, roundIndex })}
    />
  );

  const listHeader = (
    <>
      <AppText variant="small" color="textSecondary" isCentered>
        {augmentIds.includes(null) ? 'Add the cards from left to right.' : 'Tap a card to replace it.'}
      </AppText>
      <OfferSlots augmentIds={augmentIds} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
      {augmentIds.length < MAX_OFFER_SIZE ? (
        <Button
          variant="plain"
          icon={AddIcon}
          label="Add a fourth card"
          onPress={() => updateOffer([...augmentIds, null])}
        />
      ) : (
        <Button
          variant="plain"
          icon={RemoveIcon}
          label="Remove the fourth card"
          onPress={() => updateOffer(augmentIds.slice(0, MIN_OFFER_SIZE))}
        />
      )}
    </>
  );

  const footer = (
    <>
      <SaveErrorBanner mutation={submitOffer} />
      <Button label="Show pick" disabled={augmentIds.includes(null)} onPress={() => submitOffer.mutate(augmentIds)} />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={getRoundLabel(roundIndex)} action={scanButton} />}
      footer={footer}
      hasOwnScroll
    >
      <SearchList
        entities={gameData.augments}
        label="Search augments"
        header={listHeader}
        isLastSelection={isOnlySlotLeft(augmentIds, selectedIndex)}
        getRowProps={getRowProps}
        onSelect={(augmentId) => updateOffer(fillSlot(augmentIds, selectedIndex, augmentId))}
      />
    </Screen>
  );
};

export default ManualOfferScreen;
