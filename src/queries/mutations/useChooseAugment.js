import { updateChosenAugment } from '../../database/rounds';
import { QUERY_KEYS } from '../queryClient';
import { useDatabaseMutation } from './useDatabaseMutation';

export const useChooseAugment = () =>
  useDatabaseMutation({ write: updateChosenAugment, queryKeys: [QUERY_KEYS.matches] });
