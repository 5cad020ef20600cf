import { RESULT_LABELS } from '../../utils/labels';
import Badge from '../common/Badge';

const ResultBadge = ({ result }) => (
  <Badge variant={result === 'win' ? 'positive' : 'negative'} label={RESULT_LABELS[result]} />
);

export default ResultBadge;
