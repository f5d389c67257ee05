import { colors } from '../../theme';
import { AppText, ListRow, RowGroup } from '../common';

const MIN_CATEGORY_SEARCH_LENGTH = 4;

const findNamedCategory = (categories, searchText) =>
  searchText.length < MIN_CATEGORY_SEARCH_LENGTH
    ? undefined
    : categories.find(({ name, label }) =>
        ` ${name} ${label}`
          .toLowerCase()
          .includes(` ${searchText.toLowerCase()}`),
      );

/** Says when the results are not for what was typed, and offers a category that the text names. */
const SearchNotes = ({ searchText, search, categories, onBrowseCategory }) => {
  const namedCategory = findNamedCategory(categories, searchText);
  const hasResults = search.data?.length > 0 && !search.isPlaceholderData;
  return (
    <>
      {namedCategory && (
        <RowGroup>
          <ListRow
            icon="shape-outline"
            title={namedCategory.name}
            subtitle="See all the medicines in this group"
            onPress={() => onBrowseCategory(namedCategory.name)}
          />
        </RowGroup>
      )}
      {search.isPlaceholderData && (
        <AppText variant="caption">Searching…</AppText>
      )}
      {hasResults && search.correctedQuery ? (
        <AppText variant="caption" aria-live="polite">
          Showing results for{' '}
          <AppText variant="caption" weight="bold" color={colors.text}>
            {search.correctedQuery}
          </AppText>
          . Check the name.
        </AppText>
      ) : null}
      {hasResults && search.isPartialMatch && (
        <AppText variant="caption" aria-live="polite">
          Nothing matches every word. These are the closest.
        </AppText>
      )}
    </>
  );
};

export default SearchNotes;
