import { StyleSheet, View } from 'react-native';
import { WRAPPING_ROW } from '../../theme/layout';
import AugmentIcon from './AugmentIcon';

const AugmentIconRow = ({ augmentIds }) => (
  <View style={styles.row}>
    {augmentIds.map((augmentId, index) => (
      <AugmentIcon key={index} augmentId={augmentId} />
    ))}
  </View>
);

export default AugmentIconRow;

const styles = StyleSheet.create({
  row: { ...WRAPPING_ROW, justifyContent: 'center' },
});
