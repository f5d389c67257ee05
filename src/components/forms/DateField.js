import dayjs from 'dayjs';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { colors, spacing } from '../../theme';
import { formatLongDate } from '../../utils/dates';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import FieldFrame from './FieldFrame';
import { boxStyles } from './InputBox';

const parseTime = time => dayjs(`${dayjs().format('YYYY-MM-DD')}T${time}`);

const MODES = {
  date: {
    icon: 'calendar',
    placeholder: 'Choose a date',
    pickerMethod: 'pickDate',
    valueFormat: 'YYYY-MM-DD',
    parse: dayjs,
    format: formatLongDate,
  },
  time: {
    icon: 'clock-outline',
    placeholder: 'Choose a time',
    pickerMethod: 'pickTime',
    valueFormat: 'HH:mm',
    parse: parseTime,
    format: time => parseTime(time).format('h:mm a'),
  },
};

/** Opens the system picker. The form value is 'YYYY-MM-DD', or 'HH:mm' when `mode` is "time"; the limits are Dates. */
const DateField = ({
  control,
  name,
  rules,
  label,
  hint,
  mode = 'date',
  minimumDate,
  maximumDate,
  style,
}) => {
  const { field, fieldState } = useController({ control, name, rules });
  const { datePicker } = useServices();
  const { icon, placeholder, pickerMethod, valueFormat, parse, format } =
    MODES[mode];
  const text = field.value ? format(field.value) : placeholder;

  const handlePress = async () => {
    const value = field.value ? parse(field.value).toDate() : new Date();
    const picked = await datePicker[pickerMethod]({
      value,
      minimumDate,
      maximumDate,
    });
    if (picked) {
      field.onChange(dayjs(picked).format(valueFormat));
    }
  };

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      style={style}
    >
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={handlePress}
        style={[
          boxStyles.box,
          styles.button,
          fieldState.invalid && boxStyles.invalid,
        ]}
      >
        <AppText
          variant="label"
          weight="regular"
          color={field.value ? colors.text : colors.textSecondary}
          style={styles.text}
        >
          {text}
        </AppText>
        <Icon name={icon} color={colors.primary} />
      </Touchable>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  button: { gap: spacing.sm, padding: 14 },
  text: { flex: 1 },
});

export default DateField;
