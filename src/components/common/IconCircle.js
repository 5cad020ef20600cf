import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '../../hooks/useThemeColors';
import { RADIUS } from '../../theme/layout';
import AppIcon from './AppIcon';

const IconCircle = ({ icon, size = 38, fill, color = 'onArtwork' }) => {
  const colors = useThemeColors();
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[fill] }]}>
      <AppIcon icon={icon} size={size / 2} color={color} />
    </View>
  );
};

export default IconCircle;

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
