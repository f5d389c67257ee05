import AppText from './AppText';
import Notice from './Notice';

/** The medical disclaimer: a banner, or with `compact` one centred line. */
const Disclaimer = ({ compact = false }) =>
  compact ? (
    <AppText variant="caption" align="center">
      For reference only. This is not a diagnosis.
    </AppText>
  ) : (
    <Notice message="For reference only. This is not a diagnosis or a basis for treatment, and it does not replace seeing a doctor." />
  );

export default Disclaimer;
