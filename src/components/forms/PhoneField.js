import { getCountryCallingCode } from 'libphonenumber-js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useConfig } from '../../hooks/useConfig';
import { colors, spacing, useDisplay } from '../../theme';
import { isPossiblePhone, parsePhone } from '../../utils/phone';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import CountrySheet from './CountrySheet';
import FieldFrame from './FieldFrame';
import InputBox, { boxStyles } from './InputBox';

const FALLBACK_REGION = 'US';

const PHONE_RULES = {
  required: 'Enter a phone number.',
  validate: phone =>
    isPossiblePhone(phone) ||
    'That number doesn’t look complete. Check the digits and the country.',
};

const toFieldValue = (text, region) => parsePhone(text, region)?.number ?? text;

/** A phone field with a country picker. Its form value is E.164, and it validates itself. */
const PhoneField = ({
  control,
  name,
  label = 'Phone number',
  hideLabel = false,
  hint,
  ...inputProps
}) => {
  const { field, fieldState } = useController({
    control,
    name,
    rules: PHONE_RULES,
  });
  const config = useConfig();
  const { isTextOnly } = useDisplay();
  // A placeholder cannot wrap, so the text-only layout always shows the label.
  const isLabelHidden = hideLabel && !isTextOnly;
  const [entry, setEntry] = useState({
    text: '',
    region: undefined,
    value: '',
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  // A value set by the form, not by typing, replaces what was typed.
  const value = field.value ?? '';
  const parsed = parsePhone(value);
  const isTyped = entry.value === value;
  const text = isTyped ? entry.text : (parsed?.formatNational() ?? value);
  const isInternational = !isTyped || /^\s*[+＋]/.test(text);
  const region =
    (isInternational ? parsed?.country : undefined) ??
    entry.region ??
    config?.defaultPhoneRegion ??
    FALLBACK_REGION;
  const callingCode = `+${getCountryCallingCode(region)}`;

  const updateEntry = (nextText, nextRegion) => {
    const nextValue = toFieldValue(nextText, nextRegion);
    setEntry({ text: nextText, region: nextRegion, value: nextValue });
    field.onChange(nextValue);
  };

  const handleSelectRegion = nextRegion => {
    setIsPickerOpen(false);
    updateEntry(
      isInternational && parsed ? parsed.nationalNumber : text,
      nextRegion,
    );
  };

  const countryButton = (
    <Touchable
      aria-label={`Country code ${callingCode}`}
      onPress={() => setIsPickerOpen(true)}
      style={styles.country}
    >
      <AppText variant="label">{callingCode}</AppText>
      <Icon name="menu-down" />
    </Touchable>
  );

  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={fieldState.error?.message}
    >
      {isTextOnly && <View style={boxStyles.box}>{countryButton}</View>}
      <InputBox
        ref={field.ref}
        aria-label={label}
        placeholder={isLabelHidden ? label : undefined}
        value={text}
        invalid={fieldState.invalid}
        onBlur={field.onBlur}
        onChangeText={nextText => updateEntry(nextText, region)}
        inputMode="tel"
        autoComplete="tel"
        maxLength={32}
        prefix={
          !isTextOnly && (
            <>
              {countryButton}
              <View style={styles.separator} />
            </>
          )
        }
        {...inputProps}
      />
      <CountrySheet
        visible={isPickerOpen}
        region={region}
        onSelect={handleSelectRegion}
        onClose={() => setIsPickerOpen(false)}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  country: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: spacing.xs,
  },
  separator: { width: 1, height: spacing.xl, backgroundColor: colors.divider },
});

export default PhoneField;
