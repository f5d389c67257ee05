import { colors } from '../../theme';
import Icon from './Icon';
import ListRow from './ListRow';

const ICONS = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
};

/** A `ListRow` that is one checkbox or radio button, according to `role`. */
const ChoiceRow = ({ role = 'checkbox', checked, ...rowProps }) => (
  <ListRow
    role={role}
    aria-checked={checked}
    haptic="light"
    trailing={
      <Icon
        name={checked ? ICONS[role].on : ICONS[role].off}
        size={28}
        color={checked ? colors.primary : colors.outline}
      />
    }
    {...rowProps}
  />
);

export default ChoiceRow;
