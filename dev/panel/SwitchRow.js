import { StyleSheet, Switch, View } from 'react-native';
import AppText from '../../src/components/common/AppText';
import { useThemeColors } from '../../src/hooks/useThemeColors';
import { MIN_TAP_SIZE, ROW, SPACING } from '../../src/theme/layout';

/** The `label` element makes the whole row toggle the switch. */
const SwitchRow = ({ label, value, onChange }) => {
  const colors = useThemeColors();
  return (
    <label>
      <View style={styles.row}>
        <Switch
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.slate, true: colors.accentFill }}
          activeThumbColor={colors.onArtwork}
        />
        <AppText variant="smallStrong">{label}</AppText>
      </View>
    </label>
  );
};

export default SwitchRow;

const styles = StyleSheet.create({
  row: { ...ROW, gap: SPACING.sm, minWidth: 156, minHeight: MIN_TAP_SIZE, cursor: 'pointer' },
});
