import { useState } from 'react';
import RecordRow from '../../components/care/RecordRow';
import RecordStatus from '../../components/care/RecordStatus';
import {
  Button,
  Chip,
  ChipGroup,
  EmptyState,
  PagedList,
} from '../../components/common';
import { RECORD_TYPES } from '../../content/records';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { useRecords } from '../../hooks/useRecords';
import { useDisplay } from '../../theme';

const RecordsSection = () => {
  const openRoute = useOpenRoute();
  const { isNarrow, isShort } = useDisplay();
  const [type, setType] = useState();
  const query = useRecords(type);
  const showsFilter = Boolean(type || query.data?.length);

  const filter = (
    <ChipGroup scroll>
      <Chip label="All" selected={!type} onPress={() => setType(undefined)} />
      {Object.entries(RECORD_TYPES).map(([value, { label }]) => (
        <Chip
          key={value}
          label={label}
          selected={value === type}
          onPress={() => setType(value)}
        />
      ))}
    </ChipGroup>
  );

  const empty = type ? (
    <EmptyState
      icon={RECORD_TYPES[type].icon}
      tone={RECORD_TYPES[type].tone}
      title="No records of this kind"
      message="Choose another kind, or see them all."
      actionLabel="Show all records"
      onAction={() => setType(undefined)}
    />
  ) : (
    <EmptyState
      icon="file-document-multiple-outline"
      title="No records yet"
      message="Photograph a lab result or a letter, and we will sum it up in plain words."
      actionLabel="Add the first one"
      actionIcon="camera-outline"
      onAction={() => openRoute('AddRecord')}
    />
  );

  return (
    <PagedList
      query={query}
      header={
        showsFilter && (
          <>
            {isShort && (
              <Button
                icon="plus"
                label="Add a record"
                onPress={() => openRoute('AddRecord')}
              />
            )}
            {filter}
          </>
        )
      }
      empty={empty}
      errorTitle="We couldn’t load your records"
      renderItem={({ item: record }) => (
        <RecordRow
          record={record}
          showChevron={!isNarrow}
          onPress={() => openRoute('RecordDetail', { recordId: record.id })}
        >
          <RecordStatus record={record} />
        </RecordRow>
      )}
    />
  );
};

export default RecordsSection;
