import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/layout';
import AppText from '../common/AppText';
import Card from '../common/Card';
import HeroIllustration from './HeroIllustration';
import Steps from './Steps';

const IntroCard = ({ showsSteps }) => (
  <Card isHighlighted style={styles.card}>
    <HeroIllustration />
    <AppText variant={showsSteps ? 'headline' : 'title'} isCentered>
      {showsSteps ? 'Three cards.\nOne clear pick.' : 'Ready for the next one?'}
    </AppText>
    {showsSteps && <Steps />}
  </Card>
);

export default IntroCard;

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: 20 },
});
