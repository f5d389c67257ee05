import { getRenewalLabels } from '../../content/medications';
import { useRenewal } from '../../hooks/useRenewal';
import { Button, showErrorToast } from '../common';

/** Opens the next step towards a refill of `medication`. Other props go to `Button`. */
const RenewButton = ({
  medication,
  compact = false,
  variant = 'primary',
  ...buttonProps
}) => {
  const { renewal, renewMutation } = useRenewal(medication);
  const { label, shortLabel, isUnderWay } = getRenewalLabels(renewal);
  const shownLabel = compact ? shortLabel : label;
  return (
    <Button
      compact={compact}
      variant={isUnderWay ? 'outline' : variant}
      label={shownLabel}
      aria-label={`${shownLabel}: ${medication.name}`}
      loading={renewMutation.isPending}
      onPress={() =>
        renewMutation.mutate(undefined, { onError: showErrorToast })
      }
      {...buttonProps}
    />
  );
};

export default RenewButton;
