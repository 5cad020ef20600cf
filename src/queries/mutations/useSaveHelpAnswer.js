import { updateHelpAnswer } from '../../database/flags';
import { useDatabaseMutation } from './useDatabaseMutation';

export const useSaveHelpAnswer = ({ onSuccess }) =>
  useDatabaseMutation({ write: updateHelpAnswer, queryKeys: [], onSuccess });
