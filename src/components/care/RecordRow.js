import { getRecordTitle, RECORD_TYPES } from '../../content/records';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { ChoiceRow, ListRow } from '../common';

const describeRecord = record =>
  [
    record.title && RECORD_TYPES[record.type].label,
    formatDate(record.date),
    record.images.length > 1 && formatCount(record.images.length, 'photo'),
  ]
    .filter(Boolean)
    .join(' · ');

/** A record in a list. It is a checkbox when `checked` is a boolean. */
const RecordRow = ({ record, ...rowProps }) => {
  const { icon, tone } = RECORD_TYPES[record.type];
  const Row = rowProps.checked === undefined ? ListRow : ChoiceRow;
  return (
    <Row
      icon={icon}
      tone={tone}
      title={getRecordTitle(record)}
      subtitle={describeRecord(record)}
      {...rowProps}
    />
  );
};

export default RecordRow;
