import { StyleSheet, Text } from 'react-native';
import { useThemeColors } from '../../hooks/useThemeColors';
import { TEXT_STYLES } from '../../theme/typography';

/** `variant` is a key of TEXT_STYLES. `color`, here and in every common component, is a theme colour name. */
const AppText = ({ variant = 'body', color = 'text', isCentered, style, ...textProps }) => {
  const colors = useThemeColors();
  return (
    <Text
      style={[styles.text, TEXT_STYLES[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
};

export default AppText;

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
