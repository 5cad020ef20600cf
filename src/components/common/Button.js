import { StyleSheet } from 'react-native';
import { useThemeColors } from '../../hooks/useThemeColors';
import { BORDER_WIDTH, BUTTON_MIN_HEIGHT, MIN_TAP_SIZE, RADIUS, ROW, SPACING } from '../../theme/layout';
import AppIcon from './AppIcon';
import AppPressable from './AppPressable';
import AppText from './AppText';

const VARIANT_COLORS = {
  primary: { fill: 'primaryButton', border: 'primaryButton', content: 'background' },
  outline: { fill: 'transparent', border: 'text', content: 'text' },
  danger: { fill: 'danger', border: 'danger', content: 'background' },
  plain: { fill: 'transparent', border: 'transparent', content: 'textSecondary' },
};
const DISABLED_COLORS = { fill: 'surface', border: 'surface', content: 'textSecondary' };

const Button = ({ label, icon, variant = 'primary', disabled, onPress }) => {
  const colors = useThemeColors();
  const { fill, border, content } = disabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <AppPressable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'plain' && styles.plain,
        { backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      {icon && <AppIcon icon={icon} color={content} />}
      <AppText variant="bodyStrong" color={content} isCentered>
        {label}
      </AppText>
    </AppPressable>
  );
};

export default Button;

const styles = StyleSheet.create({
  button: {
    ...ROW,
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: BUTTON_MIN_HEIGHT,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.button,
  },
  plain: { minHeight: MIN_TAP_SIZE },
});
