import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '../../hooks/useThemeColors';
import { RADIUS, SPACING } from '../../theme/layout';
import AppPressable from './AppPressable';
import AppText from './AppText';

/** `labels` maps each value to its label, in display order. */
const SegmentedControl = ({ labels, selectedValue, onChange }) => {
  const colors = useThemeColors();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.surface }]}>
      {Object.entries(labels).map(([value, label]) => {
        const isSelected = value === selectedValue;
        return (
          <AppPressable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.text }]}
          >
            <AppText variant="smallStrong" color={isSelected ? 'background' : 'textSecondary'} isCentered>
              {label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
};

export default SegmentedControl;

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: RADIUS.tile },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: '28%',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.button,
  },
});
