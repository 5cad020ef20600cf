import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAugment } from '../../hooks/useAugment';
import { useThemeColors } from '../../hooks/useThemeColors';
import { TIER_GRADIENTS } from '../../theme/colors';
import { CoinsIcon, FlashIcon, ShieldIcon, SparklesIcon, SwordIcon, TeamIcon, WandIcon } from '../../theme/icons';
import { ARTWORK_RADIUS_RATIO } from '../../theme/layout';
import AppIcon from '../common/AppIcon';
import RemoteImage from './RemoteImage';

const RING_WIDTH = 2;

const CATEGORY_ICONS = {
  damage: SwordIcon,
  resilience: ShieldIcon,
  speed: FlashIcon,
  utility: WandIcon,
  ally: TeamIcon,
  economy: CoinsIcon,
};

const AugmentIcon = ({ augmentId, size = 46 }) => {
  const colors = useThemeColors();
  const { tier, category, iconUrl } = useAugment(augmentId);
  // Augment images are transparent, so the placeholder is removed once the image has loaded.
  const [loadedUrl, setLoadedUrl] = useState();
  const gradient = TIER_GRADIENTS[tier];
  const borderRadius = size * ARTWORK_RADIUS_RATIO;
  return (
    <LinearGradient
      aria-hidden
      colors={gradient}
      start={[0, 0]}
      end={[1, 1]}
      style={{ width: size, height: size, borderRadius }}
    >
      <View style={[styles.interior, { borderRadius: borderRadius - RING_WIDTH, backgroundColor: colors.artwork }]}>
        {loadedUrl !== iconUrl && (
          <AppIcon icon={CATEGORY_ICONS[category] ?? SparklesIcon} size={size / 2} tint={gradient[0]} />
        )}
        <RemoteImage url={iconUrl} onLoad={() => setLoadedUrl(iconUrl)} />
      </View>
    </LinearGradient>
  );
};

export default AugmentIcon;

const styles = StyleSheet.create({
  interior: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: RING_WIDTH, overflow: 'hidden' },
});
