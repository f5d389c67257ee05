import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRecords } from '../../hooks/useRecords';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import RecordRow from '../care/RecordRow';
import { Button, EmptyState, ListRow, PagedList, Sheet } from '../common';

const MAX_RECORD_COUNT = 10;

const RecordChoices = ({ recordIds, onChange, onAddRecord, onDone }) => {
  const recordsQuery = useRecords();

  const renderRecord = ({ item: record }) => {
    const isChecked = recordIds.includes(record.id);
    const otherIds = recordIds.filter(id => id !== record.id);
    return (
      <RecordRow
        record={record}
        checked={isChecked}
        disabled={otherIds.length >= MAX_RECORD_COUNT}
        onPress={() =>
          onChange(isChecked ? otherIds : [...otherIds, record.id])
        }
      />
    );
  };

  return (
    <>
      <PagedList
        query={recordsQuery}
        extraData={recordIds}
        errorTitle="We couldn’t load your records"
        renderItem={renderRecord}
        footer={
          recordsQuery.data?.length > 0 && (
            <Button
              variant="outline"
              icon="plus"
              label="Add a record"
              onPress={onAddRecord}
            />
          )
        }
        empty={
          <EmptyState
            icon="file-document-outline"
            title="No records yet"
            message="Photograph a lab result or a letter, then attach it here."
            actionLabel="Add a record"
            onAction={onAddRecord}
          />
        }
      />
      {recordsQuery.data?.length > 0 && (
        <Button label="Done" onPress={onDone} style={styles.doneButton} />
      )}
    </>
  );
};

/** Removes from a restored draft's `recordIds` the records that were deleted since. */
const useDeletedRecordRemoval = (recordIds, onChange) => {
  const { data: records, hasNextPage } = useRecords();
  const existingIds = recordIds.filter(
    id => !records || hasNextPage || records.some(record => record.id === id),
  );
  const hasDeletedRecord = existingIds.length < recordIds.length;
  const removeDeletedRecords = useEffectEvent(() => onChange(existingIds));
  useEffect(() => {
    if (hasDeletedRecord) {
      removeDeletedRecords();
    }
  }, [hasDeletedRecord]);
};

/** A row that opens a sheet for choosing the records that the doctor may see. */
const RecordAttachments = ({ recordIds, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);
  const navigation = useNavigation();
  // The sheet returns after a record is added, so that the record can be attached.
  const isFocused = useIsFocused();
  useDeletedRecordRemoval(recordIds, onChange);

  const handleClose = () => setIsOpen(false);

  return (
    <>
      <ListRow
        icon="paperclip"
        title="Attach records"
        subtitle={
          recordIds.length > 0
            ? `${formatCount(recordIds.length, 'record')} attached`
            : `Optional, up to ${MAX_RECORD_COUNT}`
        }
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen && isFocused}
        title="Attach records"
        scroll={false}
        onClose={handleClose}
      >
        <RecordChoices
          recordIds={recordIds}
          onChange={onChange}
          onAddRecord={() => navigation.navigate('AddRecord')}
          onDone={handleClose}
        />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  doneButton: { margin: spacing.lg, marginTop: spacing.sm },
});

export default RecordAttachments;
