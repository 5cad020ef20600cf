import { StyleSheet, View } from 'react-native';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { SPACING } from '../../theme/layout';
import AppText from './AppText';
import CornerBrackets from './CornerBrackets';
import IconCircle from './IconCircle';

const EmptyState = ({ icon, title, message }) => {
  const isLandscape = useIsLandscape();
  return (
    <View style={[styles.container, isLandscape && styles.landscape]}>
      <CornerBrackets size={22} radius={10} style={styles.illustration}>
        <IconCircle icon={icon} size={96} fill="surface" color="text" />
      </CornerBrackets>
      <View style={styles.text}>
        <AppText variant="title" role="heading" isCentered={!isLandscape}>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered={!isLandscape}>
          {message}
        </AppText>
      </View>
    </View>
  );
};

export default EmptyState;

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
  landscape: { flexDirection: 'row' },
  illustration: { padding: SPACING.xl },
  text: { gap: SPACING.sm, width: '100%', maxWidth: 330 },
});
