import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createSearchIndex, searchByName } from '../../domain/names/search';
import { SearchIcon } from '../../theme/icons';
import { GUTTER, SPACING } from '../../theme/layout';
import EmptyState from './EmptyState';
import ListRow from './ListRow';
import SearchField from './SearchField';

/**
 * A searchable list of champions or augments. `getRowProps(entity)` supplies the ListRow props besides the title.
 * `header` is hidden during a search, which leaves room for the results above the keyboard.
 * After a selection the keyboard stays open for the next one, unless `isLastSelection` is set.
 */
const SearchList = ({ entities, label, header, autoFocus, isLastSelection, getRowProps, onSelect }) => {
  const listRef = useRef(null);
  const inputRef = useRef(null);
  const [query, setQuery] = useState('');
  const searchIndex = useMemo(() => createSearchIndex(entities), [entities]);
  const results = useMemo(() => searchByName(searchIndex, query), [searchIndex, query]);

  const handleSelect = (entity) => {
    setQuery('');
    listRef.current.scrollToTop({ animated: false });
    if (isLastSelection) inputRef.current.blur();
    else inputRef.current.focus();
    onSelect(entity.id);
  };

  const handleSubmit = () => {
    const [bestMatch] = results;
    if (query.trim() !== '' && bestMatch && !getRowProps(bestMatch).disabled) handleSelect(bestMatch);
  };

  return (
    <FlashList
      ref={listRef}
      data={results}
      keyExtractor={(entity) => entity.id}
      renderItem={({ item: entity }) => (
        <ListRow
          title={entity.name}
          aria-label={entity.name}
          onPress={() => handleSelect(entity)}
          {...getRowProps(entity)}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <View style={query === '' ? styles.context : styles.hidden}>{header}</View>
          <SearchField
            ref={inputRef}
            label={label}
            value={query}
            autoFocus={autoFocus}
            onChangeText={setQuery}
            onSubmitEditing={handleSubmit}
          />
        </View>
      }
      ListEmptyComponent={
        <EmptyState icon={SearchIcon} title="No match" message="Try the first few letters of the English name." />
      }
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
};

export default SearchList;

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER },
  context: { gap: SPACING.sm },
  hidden: { display: 'none' },
  header: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
