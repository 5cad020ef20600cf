import { StyleSheet, View } from 'react-native';
import { useGameData } from '../../hooks/useGameData';
import { useThemeColors } from '../../hooks/useThemeColors';
import { BORDER_WIDTH, RADIUS, SPACING, SPREAD_ROW, WRAPPING_ROW } from '../../theme/layout';
import { formatEnemyTagCount } from '../../utils/labels';
import { wrapWords } from '../../utils/text';
import MonogramArtwork from '../artwork/MonogramArtwork';
import AppText from '../common/AppText';

const NAME_LINE_LENGTH = 19;

const ItemRow = ({ buildItem }) => {
  const colors = useThemeColors();
  const gameData = useGameData();
  const item = gameData.getItem(buildItem.itemId);
  const replacedItem = gameData.getItem(buildItem.replacedItemId);
  return (
    <View style={replacedItem && [styles.swap, { backgroundColor: colors.accentTint, borderColor: colors.accent }]}>
      <View style={WRAPPING_ROW}>
        <MonogramArtwork name={item.name} url={item.iconUrl} tint={colors.slate} size={44} />
        <View style={styles.names}>
          <AppText variant="smallStrong">{wrapWords(item.name, NAME_LINE_LENGTH)}</AppText>
          {replacedItem && (
            <AppText
              variant="caption"
              color="textSecondary"
              aria-label={`instead of ${replacedItem.name}`}
              style={styles.replacedName}
            >
              {wrapWords(replacedItem.name, NAME_LINE_LENGTH)}
            </AppText>
          )}
        </View>
        <AppText variant="caption" color="textSecondary">
          {item.cost.toLocaleString('en-US')} g
        </AppText>
      </View>
      {replacedItem && (
        <View style={SPREAD_ROW}>
          <AppText variant="captionStrong" color="accent">
            swapped for enemy team
          </AppText>
          <AppText variant="caption" color="accent">
            {formatEnemyTagCount(buildItem)}
          </AppText>
        </View>
      )}
    </View>
  );
};

export default ItemRow;

const styles = StyleSheet.create({
  swap: { gap: SPACING.sm, padding: SPACING.sm, borderWidth: BORDER_WIDTH, borderRadius: RADIUS.tile },
  names: { flexGrow: 1, maxWidth: '100%' },
  replacedName: { textDecorationLine: 'line-through' },
});
