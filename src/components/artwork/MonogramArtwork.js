import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Text } from 'react-native-svg';
import { useThemeColors } from '../../hooks/useThemeColors';
import { ARTWORK_RADIUS_RATIO } from '../../theme/layout';
import { FONT_FAMILIES } from '../../theme/typography';
import { getMonogram } from '../../utils/text';
import RemoteImage from './RemoteImage';

/** An image over a monogram. The monogram is SVG, so it scales with the tile and not with the system font size. */
const MonogramArtwork = ({ name, url, tint, size, style }) => {
  const colors = useThemeColors();
  const tileStyle = { width: size, height: size, borderRadius: size * ARTWORK_RADIUS_RATIO, backgroundColor: tint };
  return (
    <View aria-hidden style={[styles.tile, tileStyle, style]}>
      <LinearGradient
        colors={[colors.transparent, colors.artworkShade]}
        start={[0, 0]}
        end={[1, 1]}
        style={styles.shade}
      >
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Text
            x={50}
            y={63}
            textAnchor="middle"
            fontFamily={FONT_FAMILIES.display}
            fontSize={36}
            fill={colors.onArtwork}
          >
            {getMonogram(name)}
          </Text>
        </Svg>
      </LinearGradient>
      <RemoteImage url={url} style={styles.image} />
    </View>
  );
};

export default MonogramArtwork;

const styles = StyleSheet.create({
  tile: { overflow: 'hidden' },
  // Crops the dark frame that is part of each champion and item image.
  image: { transform: [{ scale: 1.14 }] },
  shade: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
