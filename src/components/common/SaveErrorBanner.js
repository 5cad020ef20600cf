import { AlertIcon } from '../../theme/icons';
import Banner from './Banner';

/** Reports a failed `useDatabaseMutation` and offers to repeat it. */
const SaveErrorBanner = ({ mutation }) =>
  mutation.isError && (
    <Banner icon={AlertIcon} tone="danger" message="Couldn't save. Is storage full?" onRetry={mutation.retry} />
  );

export default SaveErrorBanner;
