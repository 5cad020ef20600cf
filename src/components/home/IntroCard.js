import { StyleSheet, View } from 'react-native';
import { ROW, SPACING } from '../../theme/layout';
import AppText from '../common/AppText';
import Card from '../common/Card';
import CornerBrackets from '../common/CornerBrackets';
import HeroIllustration from './HeroIllustration';

const STEPS = [
  { title: 'Snap the loading screen', detail: 'One photo reads all ten champions.' },
  { title: 'Point at your augments', detail: 'The cards are read as you aim.' },
  { title: 'See the best pick', detail: 'Scored for you, against their team.' },
];

const IntroCard = ({ showsSteps }) => (
  <Card isHighlighted style={styles.card}>
    <HeroIllustration />
    <AppText variant={showsSteps ? 'headline' : 'title'} isCentered>
      {showsSteps ? 'Three cards.\nOne clear pick.' : 'Ready for the next one?'}
    </AppText>
    {showsSteps &&
      STEPS.map(({ title, detail }, index) => (
        <View key={title} style={ROW}>
          <CornerBrackets size={9} strokeWidth={1.5} style={styles.stepNumber}>
            <AppText variant="heading">{index + 1}</AppText>
          </CornerBrackets>
          <View style={styles.stepText}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="small" color="textSecondary">
              {detail}
            </AppText>
          </View>
        </View>
      ))}
  </Card>
);

export default IntroCard;

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: 20 },
  stepNumber: { minWidth: 38, minHeight: 38 },
  stepText: { flex: 1 },
});
