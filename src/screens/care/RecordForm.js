import { v4 as createUuid } from 'uuid';
import { MAX_RECORD_PHOTO_COUNT } from '../../api/records';
import PhotoUploadRow from '../../components/care/PhotoUploadRow';
import { Button, Notice, RowGroup, Screen } from '../../components/common';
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
import { useDraftForm } from '../../hooks/useDraft';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';
import { useProfile } from '../../hooks/useProfile';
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

/** `onSave` receives the request body, once every photo is uploaded. */
const RecordForm = ({ title, draftKey, onSave }) => {
  const { timeZone } = useProfile();
  const { isCompact } = useDisplay();
  const isOnline = useIsOnline();
  const { form, draft, updateDraft, clearDraft } = useDraftForm(draftKey, {
    type: null,
    date: toLocalDate(Date.now(), timeZone),
    title: '',
  });
  const photoUploads = usePhotoUploads(draft.photos ?? []);
  const { control, formState } = form;
  const { uploads } = photoUploads;
  const isUploading = uploads.some(({ imageId, error }) => !imageId && !error);
  const remainingCount = MAX_RECORD_PHOTO_COUNT - uploads.length;

  const handleSave = createSubmitHandler(form, async () => {
    photoUploads.retryInterrupted();
    const finishedUploads = await photoUploads.waitForUploads();
    const problem = getPhotoProblem(finishedUploads);
    if (problem) {
      form.setError('root.server', { message: problem });
      return;
    }
    const imageIds = finishedUploads.map(upload => upload.imageId);
    await onSave({ ...form.getValues(), id: createUuid(), imageIds });
  });

  const savePhotos = () => {
    const photos = photoUploads.getState().uploads.map(({ photo }) => photo);
    updateDraft({ photos: photos.length > 0 ? photos : undefined });
  };

  const handleAddPhotos = photos => {
    form.clearErrors('root.server');
    photoUploads.addPhotos(photos);
    savePhotos();
  };

  const handleRemovePhoto = uploadId => {
    photoUploads.removeUpload(uploadId);
    savePhotos();
  };

  return (
    <Screen
      title={title}
      offlineMessage="You can save this record when you’re back online."
      footer={
        <>
          <FormError control={control} />
          {/* Photos or large text push the field and its own message out of view. */}
          {(isCompact || uploads.length > 2) && formState.errors.type && (
            <Notice tone="danger" message={formState.errors.type.message} />
          )}
          <Button
            label={
              formState.isSubmitting && isUploading
                ? 'Sending photos…'
                : 'Save record'
            }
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
                onRemove={() => handleRemovePhoto(upload.id)}
              />
            ))}
          </RowGroup>
        )}
        <PhotoSourceButtons
          limit={remainingCount}
          disabled={remainingCount <= 0 || formState.isSubmitting}
          onPicked={handleAddPhotos}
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
        readOnly={formState.isSubmitting}
      />
      <UnsavedChangesGuard
        control={control}
        hasOtherChanges={Boolean(draft.values || draft.photos)}
        onDiscard={clearDraft}
      />
    </Screen>
  );
};

export default RecordForm;
