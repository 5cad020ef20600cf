import { HugeiconsIcon } from '@hugeicons/react-native';
import { View } from 'react-native';
import { useThemeColors } from '../../hooks/useThemeColors';

/** `tint` is a colour value, for artwork whose colour does not follow the theme. */
const AppIcon = ({ icon, size = 20, color = 'text', tint }) => {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <HugeiconsIcon icon={icon} size={size} color={tint ?? colors[color]} strokeWidth={1.75} />
    </View>
  );
};

export default AppIcon;
