import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '../../hooks/useThemeColors';

const CARD_ASPECT_RATIO = 0.68;

/** The offer in miniature, with the card at `position` filled. */
const PositionDiagram = ({ position, height, fill }) => {
  const colors = useThemeColors();
  const cardStyle = { width: height * CARD_ASPECT_RATIO, height, borderColor: colors.textSecondary };
  const filledStyle = { backgroundColor: colors[fill], borderColor: colors[fill] };
  return (
    <View style={styles.diagram}>
      {Array.from({ length: position.offerSize }, (_, index) => (
        <View key={index} style={[styles.card, cardStyle, index === position.index && filledStyle]} />
      ))}
    </View>
  );
};

export default PositionDiagram;

const styles = StyleSheet.create({
  diagram: { flexDirection: 'row', gap: 3 },
  card: { borderWidth: 1, borderRadius: 3 },
});
