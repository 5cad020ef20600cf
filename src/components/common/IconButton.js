import { StyleSheet } from 'react-native';
import AppIcon from './AppIcon';
import AppPressable from './AppPressable';

const IconButton = ({ icon, label, color, onPress }) => (
  <AppPressable aria-label={label} onPress={onPress} style={styles.button}>
    <AppIcon icon={icon} size={22} color={color} />
  </AppPressable>
);

export default IconButton;

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
