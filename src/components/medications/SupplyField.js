import { DOSE_UNITS } from '../../content/medications';
import { TextField } from '../forms';
import { SUPPLY_RULES } from './medicationForm';

const SupplyField = ({ unit, ...fieldProps }) => (
  <TextField
    name="supplyUnits"
    rules={SUPPLY_RULES}
    label="How much do you have now?"
    suffix={DOSE_UNITS[unit]?.plural}
    inputMode="decimal"
    maxLength={7}
    {...fieldProps}
  />
);

export default SupplyField;
