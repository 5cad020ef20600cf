import { useEffect, useEffectEvent } from 'react';
import SaveErrorBanner from '../components/common/SaveErrorBanner';
import OfferSlots from '../components/scan/OfferSlots';
import ScanLayout from '../components/scan/ScanLayout';
import { countFilledSlots } from '../domain/match/slots';
import { useCameraSession } from '../hooks/useCameraSession';
import { useHasElapsed } from '../hooks/useHasElapsed';
import { useOfferScan } from '../hooks/useOfferScan';
import { useSubmitOffer } from '../hooks/useSubmitOffer';
import { useTrackEvent } from '../hooks/useTrackEvent';
import { ROUTES } from '../navigation/routes';
import { getRoundLabel } from '../utils/labels';

const SCAN_HINT_TIMEOUT_MS = 8000;

const getHint = ({ isWaitingForReroll, hasTimedOut }) => {
  if (isWaitingForReroll) return { text: 'Same cards. Waiting for new ones…' };
  if (hasTimedOut) return { text: 'Hold steady, include all three cards', color: 'warning' };
  return { text: 'Point at the augment cards' };
};

const AugmentScanScreen = ({ navigation, route, match }) => {
  const { roundIndex } = route.params;
  const trackEvent = useTrackEvent();
  const cameraSession = useCameraSession('stream');
  const submitOffer = useSubmitOffer({ match, roundIndex, source: 'scan' });
  const previousOffer = match.rounds[roundIndex]?.offered ?? [];
  const { augmentIds, highlights } = useOfferScan({ cameraSession, previousOffer, onComplete: submitOffer.mutate });

  const readCount = countFilledSlots(augmentIds);
  const isWaitingForReroll = submitOffer.isIdle && augmentIds.every((augmentId) => previousOffer.includes(augmentId));
  const hasTimedOut = useHasElapsed(
    SCAN_HINT_TIMEOUT_MS,
    cameraSession.isReady && submitOffer.isIdle && !isWaitingForReroll,
  );

  const trackTimeout = useEffectEvent(() => trackEvent('augment_scan_timed_out', { readCount }));
  useEffect(() => {
    if (hasTimedOut) trackTimeout();
  }, [hasTimedOut]);

  return (
    <ScanLayout
      title={getRoundLabel(roundIndex)}
      status={`${readCount} of ${augmentIds.length} read`}
      hint={getHint({ isWaitingForReroll, hasTimedOut })}
      highlights={highlights}
      cameraSession={cameraSession}
      onChooseManually={() => navigation.replace(ROUTES.manualOffer, { matchId: match.id, roundIndex, augmentIds })}
    >
      <SaveErrorBanner mutation={submitOffer} />
      <OfferSlots augmentIds={augmentIds} />
    </ScanLayout>
  );
};

export default AugmentScanScreen;
