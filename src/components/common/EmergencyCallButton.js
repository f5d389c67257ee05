import { useConfig } from '../../hooks/useConfig';
import { preventLineBreaks } from '../../utils/text';
import Button from './Button';
import { callPhone } from './callPhone';

/** Calls the configured emergency number, offline too. `prompt` precedes "Call 911". */
const EmergencyCallButton = ({
  prompt = 'Breathless or chest pain?',
  variant = 'danger',
  style,
}) => {
  const { emergencyNumber } = useConfig();
  return (
    <Button
      variant={variant}
      icon="phone"
      label={`${prompt} ${preventLineBreaks(`Call ${emergencyNumber}`)}`.trim()}
      onPress={() => callPhone(emergencyNumber)}
      style={style}
    />
  );
};

export default EmergencyCallButton;
