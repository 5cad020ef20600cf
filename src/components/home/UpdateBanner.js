import { UPDATE_STATUS } from '../../domain/updateStatus';
import { DownloadIcon, OfflineIcon } from '../../theme/icons';
import Banner from '../common/Banner';

const UpdateBanner = ({ status, version, pendingVersion, onRetry }) => {
  if (status === UPDATE_STATUS.downloading) {
    return <Banner icon={DownloadIcon} tone="accent" message={`Updating to patch ${pendingVersion}…`} />;
  }
  if (status === UPDATE_STATUS.failed) {
    return <Banner icon={OfflineIcon} tone="warning" message={`Using patch ${version} data`} onRetry={onRetry} />;
  }
  return null;
};

export default UpdateBanner;
