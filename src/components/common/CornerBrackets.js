import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useThemeColors } from '../../hooks/useThemeColors';

const CORNER_STYLES = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** Frames its children with the four viewfinder corners of the app's mark. */
const CornerBrackets = ({ size = 12, radius = 3, strokeWidth = 2, color = 'accent', style, children }) => {
  const colors = useThemeColors();
  const start = strokeWidth / 2;
  const end = size - start;
  const path = `M${start} ${end} V${start + radius} Q${start} ${start} ${start + radius} ${start} H${end}`;
  return (
    <View style={[styles.frame, style]}>
      {CORNER_STYLES.map((cornerStyle, index) => (
        <View key={index} aria-hidden style={[styles.corner, cornerStyle]}>
          <Svg width={size} height={size}>
            <Path d={path} fill="none" stroke={colors[color]} strokeWidth={strokeWidth} strokeLinecap="round" />
          </Svg>
        </View>
      ))}
      {children}
    </View>
  );
};

export default CornerBrackets;

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  corner: { position: 'absolute' },
});
