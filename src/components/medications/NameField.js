import { useController, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { getDrugBadge } from '../../content/pharmacy';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useDrugSearch } from '../../hooks/useDrugs';
import { capitalize } from '../../utils/text';
import { RowGroup } from '../common';
import { TextField } from '../forms';
import { findDoseUnit, NAME_RULES } from './medicationForm';
import MedicineNameRow from './MedicineNameRow';

const SEARCH_DELAY_MS = 300;
const MIN_SEARCH_LENGTH = 3;
const MAX_MATCH_COUNT = 3;

const CatalogMatches = ({ searchText, onPick }) => {
  const { data: drugs = [] } = useDrugSearch({ searchText });
  return (
    <RowGroup>
      {drugs.slice(0, MAX_MATCH_COUNT).map(drug => (
        <MedicineNameRow
          key={drug.id}
          {...getDrugBadge(drug)}
          title={drug.displayName}
          subtitle={capitalize(drug.dosageForm)}
          aria-label={`Choose ${drug.displayName}, ${drug.dosageForm}`}
          onPress={() => onPick(drug)}
        />
      ))}
    </RowGroup>
  );
};

/** Any name is accepted. With `offersCatalog`, picking a match links the medicine to the pharmacy. */
const NameField = ({ control, setValue, offersCatalog }) => {
  const name = useWatch({ control, name: 'name' });
  const { field: pickedDrug } = useController({ control, name: 'pickedDrug' });
  const searchText = useDebouncedValue(name.trim(), SEARCH_DELAY_MS);
  const isPicked = pickedDrug.value?.displayName === name;

  const handlePick = ({ id, displayName, dosageForm }) => {
    const unit = findDoseUnit(dosageForm);
    Keyboard.dismiss();
    pickedDrug.onChange({ id, displayName });
    setValue('name', displayName, { shouldDirty: true, shouldValidate: true });
    if (unit) {
      setValue('unit', unit, { shouldDirty: true, shouldValidate: true });
    }
  };

  return (
    <>
      <TextField
        control={control}
        name="name"
        rules={NAME_RULES}
        label="Name and strength"
        hint={
          isPicked
            ? 'Our pharmacy has this one, so you can renew it here.'
            : 'As it is written on the pack.'
        }
        autoCorrect={false}
        maxLength={120}
      />
      {offersCatalog && !isPicked && searchText.length >= MIN_SEARCH_LENGTH && (
        <CatalogMatches searchText={searchText} onPick={handlePick} />
      )}
    </>
  );
};

export default NameField;
