import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useThemeColors } from '../../hooks/useThemeColors';
import { GUTTER, MAX_CONTENT_WIDTH, SPACING } from '../../theme/layout';
import AppText from './AppText';

/**
 * `header`, `toolbar` and `footer` are pinned. `note` sits above the footer but scrolls, which leaves room for large
 * text. A new `scrollKey` resets the scroll position. Set `hasOwnScroll` when the child is a virtualized list.
 */
const Screen = ({ header, toolbar, footer, note, scrollKey, hasOwnScroll, children }) => {
  const colors = useThemeColors();
  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={styles.column}>
        {header}
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
        {hasOwnScroll ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView key={scrollKey} style={styles.fill} contentContainerStyle={styles.content}>
            {children}
            {note && (
              <AppText variant="caption" color="textSecondary" isCentered style={styles.note}>
                {note}
              </AppText>
            )}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </SafeAreaView>
  );
};

export default Screen;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  toolbar: { paddingHorizontal: GUTTER, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  note: { marginTop: 'auto' },
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
