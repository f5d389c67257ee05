import { getCountries, getCountryCallingCode } from 'libphonenumber-js';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import countryNames from '../../content/countryNames.json';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import ChoiceRow from '../common/ChoiceRow';
import Divider from '../common/Divider';
import SearchBox from '../common/SearchBox';
import Sheet from '../common/Sheet';

const toSearchKey = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();

const COUNTRIES = getCountries()
  .map(region => ({
    region,
    name: countryNames[region] ?? region,
    callingCode: `+${getCountryCallingCode(region)}`,
  }))
  .map(country => ({
    ...country,
    searchKey: toSearchKey(
      `${country.name} ${country.callingCode} ${country.region}`,
    ),
  }))
  .sort((first, second) => (first.searchKey < second.searchKey ? -1 : 1));

const CountryList = ({ region, onSelect }) => {
  const [search, setSearch] = useState('');
  const searchKey = toSearchKey(search);
  const matches = COUNTRIES.filter(country =>
    country.searchKey.includes(searchKey),
  );
  const countries = [
    ...matches.filter(country => country.region === region),
    ...matches.filter(country => country.region !== region),
  ];

  return (
    <View style={styles.body}>
      <SearchBox
        label="Search countries"
        placeholder="Search"
        value={search}
        onChangeText={setSearch}
      />
      <FlatList
        data={countries}
        keyExtractor={country => country.region}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        style={styles.list}
        ListEmptyComponent={
          <AppText align="center" style={styles.empty}>
            No country matches that. Check the spelling.
          </AppText>
        }
        renderItem={({ item }) => (
          <ChoiceRow
            role="radio"
            title={item.name}
            subtitle={item.callingCode}
            checked={item.region === region}
            onPress={() => onSelect(item.region)}
          />
        )}
      />
    </View>
  );
};

const CountrySheet = ({ visible, region, onSelect, onClose }) => (
  <Sheet
    visible={visible}
    title="Choose a country"
    scroll={false}
    onClose={onClose}
  >
    <CountryList region={region} onSelect={onSelect} />
  </Sheet>
);

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  list: { flex: 1 },
  empty: { paddingTop: spacing.xl },
});

export default CountrySheet;
