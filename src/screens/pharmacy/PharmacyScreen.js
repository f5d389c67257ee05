import { useEffect, useRef, useState } from 'react';
import {
  EmptyState,
  PagedList,
  Screen,
  SearchBox,
} from '../../components/common';
import CartButton from '../../components/pharmacy/CartButton';
import CategoryChips from '../../components/pharmacy/CategoryChips';
import DrugRow from '../../components/pharmacy/DrugRow';
import PharmacyShortcuts from '../../components/pharmacy/PharmacyShortcuts';
import SearchNotes from '../../components/pharmacy/SearchNotes';
import { arrangeCategories } from '../../content/pharmacy';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useDrugCategories, useDrugSearch } from '../../hooks/useDrugs';
import { useFindPrescribedItem, useRefreshOrders } from '../../hooks/useOrders';
import { useDisplay } from '../../theme';

const SEARCH_DEBOUNCE_MS = 250;
const MAX_SEARCH_LENGTH = 200;

const NoResults = ({ searchText, category, onClearCategory, onClearSearch }) =>
  searchText || category ? (
    <EmptyState
      icon="magnify"
      title="No medicine found"
      message={
        category
          ? `Nothing in ${category} matches that.`
          : 'Try the name on the box, or only its first few letters.'
      }
      actionLabel={category ? 'Search all medicines' : 'Start again'}
      onAction={category ? onClearCategory : onClearSearch}
    />
  ) : (
    <EmptyState
      icon="pill"
      title="No medicines yet"
      message="The pharmacy has not opened. Please check again soon."
    />
  );

const PharmacyScreen = ({ route }) => {
  const { isShort, isTextOnly } = useDisplay();
  const listRef = useRef(null);
  const [typedText, setTypedText] = useState('');
  const [category, setCategory] = useState();
  const debouncedText = useDebouncedValue(typedText.trim(), SEARCH_DEBOUNCE_MS);
  const searchText = typedText.trim() ? debouncedText : '';

  const search = useDrugSearch({ searchText, category });
  const categories = arrangeCategories(useDrugCategories().data ?? []);
  const findPrescribedItem = useFindPrescribedItem();
  const refreshOrders = useRefreshOrders();

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText, category]);

  useEffect(() => {
    if (route.params?.searchText) {
      setTypedText(route.params.searchText);
      setCategory(undefined);
    }
  }, [route.params]);

  const handleBrowseCategory = name => {
    setTypedText('');
    setCategory(name);
  };

  // On a short screen it scrolls with the results, which would otherwise have no room.
  const searchBox = (
    <SearchBox
      label="Search medicines"
      placeholder={isTextOnly ? 'Search' : undefined}
      value={typedText}
      onChangeText={setTypedText}
      maxLength={MAX_SEARCH_LENGTH}
    />
  );

  return (
    <Screen
      variant="tab"
      title="Pharmacy"
      scroll={false}
      offlineMessage="Searching needs a connection."
      actions={<CartButton />}
      subheader={!isShort && searchBox}
    >
      <PagedList
        ref={listRef}
        query={{
          ...search,
          refetch: () => Promise.all([search.refetch(), refreshOrders()]),
        }}
        errorTitle="We couldn’t load the medicines"
        renderItem={({ item }) => (
          <DrugRow
            drug={item}
            isPrescribed={Boolean(findPrescribedItem(item.id))}
          />
        )}
        header={
          <>
            {isShort && searchBox}
            <CategoryChips
              categories={categories}
              selectedName={category}
              onSelect={setCategory}
            />
            <SearchNotes
              searchText={searchText}
              search={search}
              categories={categories}
              onBrowseCategory={handleBrowseCategory}
            />
            {!searchText && !category && <PharmacyShortcuts />}
          </>
        }
        empty={
          <NoResults
            searchText={searchText}
            category={category}
            onClearCategory={() => setCategory(undefined)}
            onClearSearch={() => setTypedText('')}
          />
        }
      />
    </Screen>
  );
};

export default PharmacyScreen;
