import { useController } from 'react-hook-form';
import SwitchRow from '../common/SwitchRow';

/** A boolean field for a `RowGroup`. Other props go to `SwitchRow`. */
const SwitchField = ({ control, name, label, ...rowProps }) => {
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      title={label}
      checked={Boolean(field.value)}
      onChange={field.onChange}
      {...rowProps}
    />
  );
};

export default SwitchField;
