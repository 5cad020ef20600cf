import { StyleSheet, View } from 'react-native';
import AppIcon from '../../src/components/common/AppIcon';
import AppPressable from '../../src/components/common/AppPressable';
import { RefreshIcon } from '../../src/theme/icons';
import { SCENE_COLORS, SCENE_FONT_FAMILY } from './sceneStyle';

const RerollButton = ({ cardIndex, isHighlighted, disabled, onPress }) => {
  const isFilled = isHighlighted && !disabled;
  const contentColor = isFilled ? SCENE_COLORS.card : SCENE_COLORS.gold;
  return (
    <AppPressable
      aria-label={`Reroll card ${cardIndex + 1}`}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.button, isFilled && styles.filled, disabled && styles.disabled]}>
        <AppIcon icon={RefreshIcon} size={11} tint={contentColor} />
        <svg aria-hidden width={28} height={12}>
          <text y={9.5} fontFamily={SCENE_FONT_FAMILY} fontSize={10} fill={contentColor}>
            Reroll
          </text>
        </svg>
      </View>
    </AppPressable>
  );
};

export default RerollButton;

const styles = StyleSheet.create({
  // Taller than the drawn button, so the target keeps 44 pt when the scene is scaled down.
  target: { alignItems: 'center', justifyContent: 'flex-end', height: 96, marginTop: -60, paddingBottom: 7 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    height: 22,
    paddingHorizontal: 8,
    borderWidth: 1,
    borderRadius: 6,
    borderColor: SCENE_COLORS.bronze,
    backgroundColor: SCENE_COLORS.card,
  },
  filled: { borderColor: SCENE_COLORS.gold, backgroundColor: SCENE_COLORS.gold },
  disabled: { opacity: 0.35 },
});
