import { StyleSheet, View } from 'react-native';
import { useChampion } from '../../hooks/useChampion';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useThemeColors } from '../../hooks/useThemeColors';
import { EditIcon } from '../../theme/icons';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/layout';
import { wrapWords } from '../../utils/text';
import ChampionPortrait from '../artwork/ChampionPortrait';
import AppIcon from '../common/AppIcon';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';

const NAME_LINE_LENGTH = 8;

const ChampionTile = ({ slotIndex, championId, isMe, onSelectMe, onEdit }) => {
  const colors = useThemeColors();
  const { name } = useChampion(championId);
  const isLandscape = useIsLandscape();
  const tileStyle = [styles.tile, isLandscape && styles.landscapeTile];

  if (championId === null) {
    return (
      <AppPressable
        aria-label={`Add champion ${slotIndex + 1}`}
        onPress={onEdit}
        style={[tileStyle, styles.emptyTile, { borderColor: colors.warning }]}
      >
        <AppText variant="headline" color="warning">
          ?
        </AppText>
        <AppText variant="tile" color="warning">
          Add
        </AppText>
      </AppPressable>
    );
  }

  return (
    <View style={[tileStyle, { backgroundColor: colors.surface }]}>
      <AppPressable
        role="radio"
        aria-label={`I am ${name}`}
        aria-checked={isMe}
        onPress={onSelectMe}
        style={[styles.portraitButton, isLandscape && styles.landscapePortraitButton]}
      >
        <ChampionPortrait championId={championId} size={60} style={styles.portrait} />
        {isMe && (
          <View style={{ backgroundColor: colors.accentFill }}>
            <AppText variant="section" color="onAccentFill" isCentered>
              You
            </AppText>
          </View>
        )}
      </AppPressable>
      <AppPressable aria-label={`Change ${name}`} onPress={onEdit} style={styles.namePlate}>
        <AppText variant="tile" isCentered>
          {wrapWords(name, NAME_LINE_LENGTH)}
        </AppText>
        <AppIcon icon={EditIcon} size={13} color="textSecondary" />
      </AppPressable>
      {isMe && <View style={[styles.outline, { borderColor: colors.accent }]} />}
    </View>
  );
};

export default ChampionTile;

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minHeight: 148, borderRadius: RADIUS.tile, overflow: 'hidden' },
  landscapeTile: { flexDirection: 'row', minWidth: '18%', minHeight: 60 },
  emptyTile: {
    columnGap: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
  },
  portraitButton: { justifyContent: 'flex-end', minWidth: 50, minHeight: 88 },
  landscapePortraitButton: { minWidth: 60, minHeight: 60 },
  portrait: { position: 'absolute', width: '100%', height: '100%', borderRadius: 0 },
  namePlate: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.xs,
  },
  outline: { position: 'absolute', inset: 0, borderWidth: 2.5, borderRadius: RADIUS.tile, pointerEvents: 'none' },
});
