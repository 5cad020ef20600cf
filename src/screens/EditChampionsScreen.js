import RosterForm from '../components/roster/RosterForm';
import { convertRosterToLineup } from '../domain/match/roster';
import { ROUTES } from '../navigation/routes';
import { useUpdateRoster } from '../queries/mutations/useUpdateRoster';

const EditChampionsScreen = ({ navigation, match }) => {
  const updateRoster = useUpdateRoster({
    matchId: match.id,
    onSuccess: () => navigation.popTo(ROUTES.matchHub, { matchId: match.id }),
  });
  return (
    <RosterForm
      title="Edit champions"
      initialLineup={convertRosterToLineup(match)}
      submitLabel="Save"
      saveRoster={updateRoster}
    />
  );
};

export default EditChampionsScreen;
