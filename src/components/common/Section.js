import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/layout';
import SectionLabel from './SectionLabel';

const Section = ({ title, children }) => (
  <View style={styles.section}>
    <SectionLabel>{title}</SectionLabel>
    <View>{children}</View>
  </View>
);

export default Section;

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.sm },
});
