import { StyleSheet } from 'react-native';
import { useThemeColors } from '../../hooks/useThemeColors';
import { FlagIcon, TrophyIcon } from '../../theme/icons';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/layout';
import { RESULT_LABELS } from '../../utils/labels';
import AppIcon from '../common/AppIcon';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';
import SplitRow from '../common/SplitRow';

const OPTIONS = [
  { result: 'win', icon: TrophyIcon, color: 'accent', fill: 'accentTint' },
  { result: 'loss', icon: FlagIcon, color: 'danger', fill: 'dangerTint' },
];

const ResultButtons = ({ savedResult, onSelect }) => {
  const colors = useThemeColors();
  return (
    <SplitRow>
      {OPTIONS.map(({ result, icon, color, fill }) => (
        <AppPressable
          key={result}
          aria-label={RESULT_LABELS[result]}
          disabled={savedResult !== null}
          onPress={() => onSelect(result)}
          style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[color] }]}
        >
          <AppIcon icon={icon} size={36} color={color} />
          <AppText variant="title">{RESULT_LABELS[result]}</AppText>
        </AppPressable>
      ))}
    </SplitRow>
  );
};

export default ResultButtons;

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 116,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.card,
  },
});
