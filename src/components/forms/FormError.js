import { useFormState } from 'react-hook-form';
import Notice from '../common/Notice';

/** Shows the failure of the last submit when it belongs to no field. */
const FormError = ({ control }) => {
  const { errors } = useFormState({ control });
  const message = errors.root?.server?.message;
  return message ? (
    <Notice tone="danger" role="alert" message={message} />
  ) : null;
};

export default FormError;
