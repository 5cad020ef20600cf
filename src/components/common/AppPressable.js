import { Pressable, StyleSheet } from 'react-native';
import { MIN_TAP_SIZE } from '../../theme/layout';

const AppPressable = ({ role = 'button', style, ...pressableProps }) => (
  <Pressable
    role={role}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

export default AppPressable;

const styles = StyleSheet.create({
  target: { minWidth: MIN_TAP_SIZE, minHeight: MIN_TAP_SIZE },
  pressed: { opacity: 0.6 },
});
