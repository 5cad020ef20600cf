import { updateAnalyticsEnabled } from '../../database/flags';
import { QUERY_KEYS } from '../queryClient';
import { useDatabaseMutation } from './useDatabaseMutation';

export const useUpdateAnalyticsEnabled = () =>
  useDatabaseMutation({ write: updateAnalyticsEnabled, queryKeys: [QUERY_KEYS.analyticsEnabled] });
