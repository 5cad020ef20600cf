import Button from '../components/common/Button';
import RosterForm from '../components/roster/RosterForm';
import { createLineup } from '../domain/match/roster';
import { useTrackEvent } from '../hooks/useTrackEvent';
import { ROUTES } from '../navigation/routes';
import { useCreateMatch } from '../queries/mutations/useCreateMatch';
import { CameraIcon } from '../theme/icons';

const ConfirmChampionsScreen = ({ navigation, route }) => {
  const scannedIds = route.params?.championIds;
  const trackEvent = useTrackEvent();

  const handleCreated = (matchId) => {
    trackEvent('match_started', { source: scannedIds ? 'scan' : 'manual' });
    navigation.popTo(ROUTES.matchHub, { matchId });
  };

  const createMatch = useCreateMatch({ onSuccess: handleCreated });

  return (
    <RosterForm
      title="Confirm champions"
      initialLineup={createLineup(scannedIds)}
      submitLabel="Start"
      saveRoster={createMatch}
      secondaryButton={
        <Button
          variant="outline"
          icon={CameraIcon}
          label={scannedIds ? 'Rescan' : 'Scan'}
          onPress={() => navigation.replace(ROUTES.loadingScan)}
        />
      }
    />
  );
};

export default ConfirmChampionsScreen;
