import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '../../hooks/useThemeColors';
import { BackIcon, CloseIcon } from '../../theme/icons';
import { MIN_TAP_SIZE, RADIUS, SPACING } from '../../theme/layout';
import AppText from './AppText';
import IconButton from './IconButton';

/** `onClose` replaces the back button with a close button, for a modal. */
const ScreenHeader = ({ title, action, onClose }) => {
  const colors = useThemeColors();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {onClose ? (
        <IconButton icon={CloseIcon} label="Close" onPress={onClose} />
      ) : (
        <IconButton icon={BackIcon} label="Back" onPress={() => navigation.goBack()} />
      )}
      <View style={styles.title}>
        <AppText variant="heading" role="heading" isCentered>
          {title}
        </AppText>
        <View style={[styles.underline, { backgroundColor: colors.text }]} />
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
};

export default ScreenHeader;

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  title: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  underline: { width: 54, height: 2, borderRadius: RADIUS.pill },
  action: { minWidth: MIN_TAP_SIZE },
});
