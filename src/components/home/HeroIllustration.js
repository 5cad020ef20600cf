import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useThemeColors } from '../../hooks/useThemeColors';

const BRACKETS_PATH =
  'M2 26V12Q2 2 12 2H26M274 2H288Q298 2 298 12V26M298 124V138Q298 148 288 148H274M26 148H12Q2 148 2 138V124';
const STAR_PATH = 'M0-34Q2-22 14-20Q2-18 0-6Q-2-18-14-20Q-2-22 0-34Z';
const CHECK_PATH = 'M27-48L31-44L38-52';

/** An augment card centred on the origin. */
const CardShape = ({ fill, stroke, contentColor }) => (
  <>
    <Rect x={-35} y={-50} width={70} height={100} rx={11} fill={fill} stroke={stroke} strokeWidth={1.5} />
    <Path d={STAR_PATH} fill={contentColor} />
    <Rect x={-20} y={5} width={40} height={7} rx={3.5} fill={contentColor} />
    <Path d="M-22 23H22M-14 32H14" stroke={contentColor} strokeWidth={3} strokeLinecap="round" opacity={0.4} />
  </>
);

const HeroIllustration = () => {
  const colors = useThemeColors();
  const sideCard = <CardShape fill={colors.surface} stroke={colors.cardBorder} contentColor={colors.textSecondary} />;
  return (
    <View aria-hidden>
      <Svg width="100%" height={150} viewBox="0 0 300 150">
        <Path d={BRACKETS_PATH} fill="none" stroke={colors.accent} strokeWidth={3} strokeLinecap="round" />
        <G transform="translate(62 80) rotate(-6) scale(0.92)">{sideCard}</G>
        <G transform="translate(238 80) rotate(6) scale(0.92)">{sideCard}</G>
        <G transform="translate(150 76) scale(1.16)">
          <CardShape fill={colors.accentFill} stroke={colors.accentFill} contentColor={colors.onAccentFill} />
          <Circle cx={32.5} cy={-48} r={11} fill={colors.text} />
          <Path
            d={CHECK_PATH}
            fill="none"
            stroke={colors.background}
            strokeWidth={2.2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      </Svg>
    </View>
  );
};

export default HeroIllustration;
