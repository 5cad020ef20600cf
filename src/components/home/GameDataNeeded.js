import { OfflineIcon, RefreshIcon } from '../../theme/icons';
import { UPDATE_FAILURE_MESSAGES } from '../../utils/labels';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';
import HomeHeader from './HomeHeader';

const GameDataNeeded = ({ updateFailure, onRetry }) => (
  <Screen
    footer={<Button label="Retry" icon={RefreshIcon} onPress={onRetry} />}
    note="After one download, Snappick works offline."
  >
    <HomeHeader />
    <EmptyState
      icon={OfflineIcon}
      title={'Game data needed —\nconnect once'}
      message={UPDATE_FAILURE_MESSAGES[updateFailure]}
    />
  </Screen>
);

export default GameDataNeeded;
