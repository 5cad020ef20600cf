import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAugment } from '../../hooks/useAugment';
import { useThemeColors } from '../../hooks/useThemeColors';
import { SearchIcon } from '../../theme/icons';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/layout';
import { getPositionLabel } from '../../utils/labels';
import { wrapWords } from '../../utils/text';
import AugmentIcon from '../artwork/AugmentIcon';
import AppIcon from '../common/AppIcon';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';

const NAME_LINE_LENGTH = 14;

/** Four names do not fit side by side on a phone, so four slots form two rows. */
const SLOT_MIN_WIDTH_BY_OFFER_SIZE = { 3: '31%', 4: '48%' };

const FilledSlot = ({ augmentId }) => {
  const { name } = useAugment(augmentId);
  useAnnouncement(name);
  return (
    <Animated.View entering={ZoomIn.duration(180)} style={styles.content}>
      <AugmentIcon augmentId={augmentId} size={38} />
      <AppText variant="tile" isCentered>
        {wrapWords(name, NAME_LINE_LENGTH)}
      </AppText>
    </Animated.View>
  );
};

const EmptySlot = ({ label, color }) => (
  <View style={styles.content}>
    <AppIcon icon={SearchIcon} color={color} />
    <AppText variant="tile" color={color} isCentered>
      {label}
    </AppText>
  </View>
);

const OfferSlot = ({ augmentId, position, isSelected, onPress }) => {
  const colors = useThemeColors();
  const { name } = useAugment(augmentId);
  const positionLabel = getPositionLabel(position);
  const style = [
    styles.slot,
    { minWidth: SLOT_MIN_WIDTH_BY_OFFER_SIZE[position.offerSize] },
    augmentId ? { borderColor: colors.accent } : { borderColor: colors.textSecondary, borderStyle: 'dashed' },
    isSelected && { borderColor: colors.text, borderStyle: 'solid', backgroundColor: colors.surface },
  ];
  const content = augmentId ? (
    <FilledSlot key={augmentId} augmentId={augmentId} />
  ) : (
    <EmptySlot label={onPress ? positionLabel : 'Reading…'} color={isSelected ? 'text' : 'textSecondary'} />
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <AppPressable
      role="tab"
      aria-label={`${positionLabel} card: ${augmentId ? name : 'empty'}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={style}
    >
      {content}
    </AppPressable>
  );
};

/** The cards of an offer, left to right. They are selectable when `onSelect` is given. */
const OfferSlots = ({ augmentIds, selectedIndex, onSelect }) => (
  <View style={styles.row}>
    {augmentIds.map((augmentId, index) => (
      <OfferSlot
        key={index}
        augmentId={augmentId}
        position={{ index, offerSize: augmentIds.length }}
        isSelected={index === selectedIndex}
        onPress={onSelect && (() => onSelect(index))}
      />
    ))}
  </View>
);

export default OfferSlots;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  slot: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 92,
    padding: SPACING.xs,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.tile,
  },
  content: { alignItems: 'center', gap: SPACING.xs },
});
