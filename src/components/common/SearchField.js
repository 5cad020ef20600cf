import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_QUERY_LENGTH } from '../../domain/names/search';
import { useThemeColors } from '../../hooks/useThemeColors';
import { CloseIcon, SearchIcon } from '../../theme/icons';
import { RADIUS, ROW, SPACING } from '../../theme/layout';
import { TEXT_STYLES } from '../../theme/typography';
import AppIcon from './AppIcon';
import IconButton from './IconButton';

const SearchField = ({ label, value, onChangeText, ...inputProps }) => {
  const colors = useThemeColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface }]}>
      <AppIcon icon={SearchIcon} color="textSecondary" />
      <TextInput
        aria-label={label}
        placeholder="Type a name"
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accentFill}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        enterKeyHint="go"
        submitBehavior="submit"
        style={[styles.input, { color: colors.text }]}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton icon={CloseIcon} label="Clear search" color="textSecondary" onPress={() => onChangeText('')} />
      )}
    </View>
  );
};

export default SearchField;

const styles = StyleSheet.create({
  field: { ...ROW, gap: SPACING.sm, paddingLeft: SPACING.md, borderRadius: RADIUS.button },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
});
