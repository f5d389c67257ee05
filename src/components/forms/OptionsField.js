import { useController } from 'react-hook-form';
import Chip from '../common/Chip';
import ChipGroup from '../common/ChipGroup';
import ChoiceRow from '../common/ChoiceRow';
import RowGroup from '../common/RowGroup';
import FieldFrame from './FieldFrame';

/**
 * A single choice, or with `multiple` an array of choices.
 * @param {object} props
 * @param {{value: unknown, label: string, description?: string, icon?: string, tone?: string}[]} props.options
 * @param {'rows'|'chips'} [props.layout]
 */
const OptionsField = ({
  control,
  name,
  rules,
  label,
  hint,
  options,
  multiple = false,
  layout = 'rows',
}) => {
  const { field, fieldState } = useController({ control, name, rules });
  const role = multiple ? 'checkbox' : 'radio';
  const isChosen = value =>
    multiple ? field.value.includes(value) : field.value === value;

  const handlePress = value => {
    if (!multiple) {
      field.onChange(value);
    } else if (isChosen(value)) {
      field.onChange(field.value.filter(chosen => chosen !== value));
    } else {
      field.onChange([...field.value, value]);
    }
  };

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      {layout === 'chips' ? (
        <ChipGroup>
          {options.map(option => (
            <Chip
              key={option.value}
              role={role}
              label={option.label}
              icon={multiple && isChosen(option.value) ? 'check' : option.icon}
              selected={isChosen(option.value)}
              onPress={() => handlePress(option.value)}
            />
          ))}
        </ChipGroup>
      ) : (
        <RowGroup>
          {options.map(option => (
            <ChoiceRow
              key={option.value}
              role={role}
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              tone={option.tone}
              checked={isChosen(option.value)}
              onPress={() => handlePress(option.value)}
            />
          ))}
        </RowGroup>
      )}
    </FieldFrame>
  );
};

export default OptionsField;
