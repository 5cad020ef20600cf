import { StyleSheet, Switch, View } from 'react-native';
import { useThemeColors } from '../../hooks/useThemeColors';
import SettingsRow from './SettingsRow';

/** The whole row is the control, because a Switch alone is smaller than a 44 pt tap target. */
const SwitchRow = ({ isOn, onChange, ...rowProps }) => {
  const colors = useThemeColors();
  return (
    <SettingsRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            trackColor={{ true: colors.accentFill, false: colors.slate }}
            thumbColor={colors.onArtwork}
          />
        </View>
      }
    />
  );
};

export default SwitchRow;

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
