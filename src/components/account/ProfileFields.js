// The profile's fields, shared by onboarding and the profile editor.
import {
  COMMON_ALLERGIES,
  COMMON_CONDITIONS,
  SEX_OPTIONS,
} from '../../content/profileOptions';
import { OptionsField, TextField } from '../forms';
import {
  BIRTH_YEAR_RULES,
  MAX_TEXT_LENGTH,
  NAME_RULES,
  OTHER_ENTRIES_RULES,
} from './profileForm';

const toOptions = (commonEntries, savedEntries) =>
  [...new Set([...commonEntries, ...savedEntries])].map(entry => ({
    value: entry,
    label: entry,
  }));

export const NameField = props => (
  <TextField
    name="name"
    label="Your name"
    rules={NAME_RULES}
    maxLength={MAX_TEXT_LENGTH}
    autoComplete="name"
    autoCapitalize="words"
    autoCorrect={false}
    {...props}
  />
);

export const BirthYearField = props => (
  <TextField
    name="birthYear"
    label="Year of birth"
    hint="Four digits, such as 1954."
    rules={BIRTH_YEAR_RULES}
    inputMode="numeric"
    {...props}
  />
);

export const SexField = props => (
  <OptionsField name="sex" options={SEX_OPTIONS} {...props} />
);

export const ConditionsFields = ({ control, label, savedEntries = [] }) => (
  <>
    <OptionsField
      control={control}
      name="conditions"
      label={label}
      multiple
      layout="chips"
      options={toOptions(COMMON_CONDITIONS, savedEntries)}
    />
    <TextField
      control={control}
      name="otherConditions"
      label="Other conditions"
      hint="Put a comma between them."
      rules={OTHER_ENTRIES_RULES}
    />
  </>
);

export const AllergiesFields = ({ control, label, savedEntries = [] }) => (
  <>
    <OptionsField
      control={control}
      name="allergies"
      label={label}
      multiple
      layout="chips"
      options={toOptions(COMMON_ALLERGIES, savedEntries)}
    />
    <TextField
      control={control}
      name="otherAllergies"
      label="Other allergies"
      hint="Put a comma between them."
      rules={OTHER_ENTRIES_RULES}
    />
  </>
);
