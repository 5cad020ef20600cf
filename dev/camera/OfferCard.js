import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import AugmentIcon from '../../src/components/artwork/AugmentIcon';
import { useAugment } from '../../src/hooks/useAugment';
import { TIER_GRADIENTS } from '../../src/theme/colors';
import { getBoxStyle, SCENE_COLORS } from './sceneStyle';

const DESCRIPTION_LINE_WIDTHS = ['72%', '72%', '48%'];

/** A card without its title, which SceneText draws. `children` appear below the card. */
const OfferCard = ({ augmentId, box, children }) => {
  const gradient = TIER_GRADIENTS[useAugment(augmentId).tier];
  const glowColor = `${gradient[0]}38`;
  return (
    <View style={getBoxStyle(box)}>
      <LinearGradient colors={gradient} style={[styles.border, { boxShadow: `0 0 12px ${glowColor}` }]}>
        <View style={[styles.face, { backgroundImage: `radial-gradient(at 50% 20%, ${glowColor}, transparent 55%)` }]}>
          <AugmentIcon augmentId={augmentId} size={42} />
          <View style={styles.description}>
            {DESCRIPTION_LINE_WIDTHS.map((width, index) => (
              <View key={index} style={[styles.descriptionLine, { width }]} />
            ))}
          </View>
        </View>
      </LinearGradient>
      {children}
    </View>
  );
};

export default OfferCard;

const styles = StyleSheet.create({
  border: { height: '100%', padding: 2, borderRadius: 10 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: 14,
    paddingBottom: 10,
    borderRadius: 8,
    backgroundColor: SCENE_COLORS.card,
  },
  description: { alignSelf: 'stretch', alignItems: 'center', gap: 3.5 },
  descriptionLine: { height: 2.5, borderRadius: 2, backgroundColor: SCENE_COLORS.rule },
});
