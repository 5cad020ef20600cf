import { UPDATE_STATUS } from '../../domain/updateStatus';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { DatabaseIcon, RefreshIcon } from '../../theme/icons';
import { formatDate, formatTime } from '../../utils/dates';
import { UPDATE_FAILURE_MESSAGES } from '../../utils/labels';
import SettingsGroup from './SettingsGroup';
import SettingsRow from './SettingsRow';

const describeUpdate = ({ patch, updateStatus, pendingVersion, updateFailure, lastCheckTimeMs }) => {
  switch (updateStatus) {
    case UPDATE_STATUS.downloading:
      return { text: `Updating to patch ${pendingVersion}…` };
    case UPDATE_STATUS.upToDate:
      return { text: `Up to date · checked at ${formatTime(lastCheckTimeMs)}`, color: 'accent' };
    case UPDATE_STATUS.updated:
      return { text: `Updated to patch ${patch.version}`, color: 'accent' };
    case UPDATE_STATUS.failed:
      return { text: `Update failed. ${UPDATE_FAILURE_MESSAGES[updateFailure]}`, color: 'warning' };
    default:
      return { text: 'Checking…' };
  }
};

const GameDataGroup = ({ dataState, onCheckForUpdate }) => {
  const { patch } = dataState;
  const { text, color } = describeUpdate(dataState);
  useAnnouncement(text);
  return (
    <SettingsGroup title="Game data">
      <SettingsRow
        icon={DatabaseIcon}
        fill="indigo"
        title={`Patch ${patch.version}`}
        detail={`Downloaded ${formatDate(patch.downloadedAt)}`}
      />
      <SettingsRow
        icon={RefreshIcon}
        fill="teal"
        title="Check for data update"
        detail={text}
        detailColor={color}
        onPress={onCheckForUpdate}
      />
    </SettingsGroup>
  );
};

export default GameDataGroup;
