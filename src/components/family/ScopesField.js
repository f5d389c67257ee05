import { SCOPE_OPTIONS } from '../../content/family';
import { OptionsField } from '../forms';

const RULES = {
  validate: scopes =>
    scopes.length > 0 || 'Choose at least one thing to share.',
};

const ScopesField = ({ control }) => (
  <OptionsField
    control={control}
    name="scopes"
    label="What can they see?"
    options={SCOPE_OPTIONS}
    rules={RULES}
    multiple
  />
);

export default ScopesField;
