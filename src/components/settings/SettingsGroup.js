import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/layout';
import Section from '../common/Section';

const SettingsGroup = ({ title, children }) => (
  <Section title={title}>
    <View style={styles.group}>{children}</View>
  </Section>
);

export default SettingsGroup;

const styles = StyleSheet.create({
  group: { gap: 2, borderRadius: RADIUS.card, overflow: 'hidden' },
});
