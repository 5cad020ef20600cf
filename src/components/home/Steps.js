import { StyleSheet, View } from 'react-native';
import { ROW } from '../../theme/layout';
import AppText from '../common/AppText';
import CornerBrackets from '../common/CornerBrackets';

const STEPS = [
  { title: 'Snap the loading screen', detail: 'One photo reads all ten champions.' },
  { title: 'Point at your augments', detail: 'The cards are read as you aim.' },
  { title: 'See the best pick', detail: 'Scored for you, against their team.' },
];

const Steps = () =>
  STEPS.map(({ title, detail }, index) => (
    <View key={title} style={ROW}>
      <CornerBrackets size={9} strokeWidth={1.5} style={styles.number}>
        <AppText variant="heading">{index + 1}</AppText>
      </CornerBrackets>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="small" color="textSecondary">
          {detail}
        </AppText>
      </View>
    </View>
  ));

export default Steps;

const styles = StyleSheet.create({
  number: { minWidth: 38, minHeight: 38 },
  text: { flex: 1 },
});
