import { UNAVAILABLE_TEXTS } from '../../content/pharmacy';
import { StatusPill } from '../common';

/** Says what stands between the patient and `drug`. An ordinary drug in stock has no pill. */
const DrugStatusPill = ({ drug, isPrescribed, style }) => {
  const unavailableText = UNAVAILABLE_TEXTS[drug.availability];
  if (unavailableText) {
    return (
      <StatusPill
        tone="neutral"
        icon="cancel"
        label={unavailableText.label}
        style={style}
      />
    );
  }
  if (isPrescribed) {
    return <StatusPill icon="check" label="Prescribed" style={style} />;
  }
  return drug.rxOnly ? (
    <StatusPill tone="accent" label="Prescription only" style={style} />
  ) : null;
};

export default DrugStatusPill;
