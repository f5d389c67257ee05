import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { MAX_RECORD_PHOTO_COUNT } from '../../api/records';
import PhotoUploadRow from '../../components/care/PhotoUploadRow';
import {
  Button,
  Notice,
  RowGroup,
  Screen,
  showToast,
} from '../../components/common';
import {
  createSubmitHandler,
  DateField,
  FieldFrame,
  FormError,
  OptionsField,
  TextField,
  UnsavedChangesGuard,
} from '../../components/forms';
import PhotoSourceButtons from '../../components/photos/PhotoSourceButtons';
import { RECORD_TYPES } from '../../content/records';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';
import { useProfile } from '../../hooks/useProfile';
import { useCreateRecord } from '../../hooks/useRecords';
import { useDisplay } from '../../theme';
import { toLocalDate } from '../../utils/dates';

const TYPE_OPTIONS = Object.entries(RECORD_TYPES).map(
  ([value, { label, icon }]) => ({
    value,
    label,
    icon,
  }),
);

const getPhotoProblem = uploads => {
  if (uploads.length === 0) {
    return 'Please add at least one photo.';
  }
  return uploads.some(upload => upload.error)
    ? 'A photo was not uploaded. Try it again or remove it.'
    : undefined;
};

const AddRecordScreen = ({ navigation }) => {
  const { timeZone } = useProfile();
  const { isCompact } = useDisplay();
  const isOnline = useIsOnline();
  const photoUploads = usePhotoUploads();
  const createRecord = useCreateRecord();
  // The id makes a repeat after a lost response return the same record.
  const [recordId] = useState(createUuid);
  const form = useForm({
    defaultValues: {
      type: null,
      date: toLocalDate(Date.now(), timeZone),
      title: '',
    },
  });
  const { control, formState } = form;
  const { uploads } = photoUploads;
  const remainingCount = MAX_RECORD_PHOTO_COUNT - uploads.length;

  const handleSave = createSubmitHandler(form, async values => {
    photoUploads.retryInterrupted();
    const finishedUploads = await photoUploads.waitForUploads();
    const problem = getPhotoProblem(finishedUploads);
    if (problem) {
      form.setError('root.server', { message: problem });
      return;
    }
    const imageIds = finishedUploads.map(upload => upload.imageId);
    await createRecord.mutateAsync({ ...values, id: recordId, imageIds });
    showToast('Record saved. Your health manager will read it.');
    navigation.goBack();
  });

  return (
    <Screen
      title="Add a record"
      offlineMessage="You can save this record when you’re back online."
      footer={
        <>
          <FormError control={control} />
          {/* Photos or large text push the field and its own message out of view. */}
          {(isCompact || uploads.length > 2) && formState.errors.type && (
            <Notice tone="danger" message={formState.errors.type.message} />
          )}
          <Button
            label="Save record"
            loading={formState.isSubmitting}
            disabled={!isOnline}
            onPress={handleSave}
          />
        </>
      }
    >
      <FieldFrame
        label="Photos"
        hint={`One photo for each page, up to ${MAX_RECORD_PHOTO_COUNT}. Lay the page flat in good light.`}
      >
        {uploads.length > 0 && (
          <RowGroup>
            {uploads.map((upload, index) => (
              <PhotoUploadRow
                key={upload.id}
                upload={upload}
                number={index + 1}
                onRetry={() => photoUploads.retryUpload(upload.id)}
                onRemove={() => photoUploads.removeUpload(upload.id)}
              />
            ))}
          </RowGroup>
        )}
        <PhotoSourceButtons
          limit={remainingCount}
          disabled={remainingCount <= 0 || formState.isSubmitting}
          onPicked={photos => {
            form.clearErrors('root.server');
            photoUploads.addPhotos(photos);
          }}
        />
      </FieldFrame>
      <OptionsField
        control={control}
        name="type"
        label="What is it?"
        layout="chips"
        options={TYPE_OPTIONS}
        rules={{ required: 'Please choose what kind of record this is.' }}
      />
      <DateField
        control={control}
        name="date"
        label="Date on the document"
        maximumDate={new Date()}
      />
      <TextField
        control={control}
        name="title"
        label="Name (optional)"
        hint="For example: Blood test at City Lab"
        maxLength={80}
        returnKeyType="done"
      />
      <UnsavedChangesGuard
        control={control}
        hasOtherChanges={uploads.length > 0}
      />
    </Screen>
  );
};

export default AddRecordScreen;
