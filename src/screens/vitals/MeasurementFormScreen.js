import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import {
  Button,
  Screen,
  SegmentedControl,
  showToast,
} from '../../components/common';
import {
  createSubmitHandler,
  FormError,
  UnsavedChangesGuard,
} from '../../components/forms';
import BloodPressureFields from '../../components/measurements/BloodPressureFields';
import DeleteMeasurementButton from '../../components/measurements/DeleteMeasurementButton';
import GlucoseFields from '../../components/measurements/GlucoseFields';
import MeasuredAtFields from '../../components/measurements/MeasuredAtFields';
import {
  buildRequest,
  getDefaultValues,
} from '../../components/measurements/measurementForm';
import MeasurementQuestionDialog from '../../components/measurements/MeasurementQuestionDialog';
import SafetyAdvice from '../../components/measurements/SafetyAdvice';
import { getAlertKind } from '../../content/measurementSafety';
import { MEASURES } from '../../content/measures';
import {
  useMeasurements,
  useSaveMeasurement,
} from '../../hooks/useMeasurements';
import { useDisplay } from '../../theme';

const KIND_OPTIONS = [
  { value: 'blood_pressure', label: 'Pressure' },
  { value: 'glucose', label: 'Glucose' },
];

const listKindOptions = isNarrow =>
  KIND_OPTIONS.map(({ value, label }) => ({
    value,
    label: isNarrow ? label : MEASURES[value].title,
  }));

/** Adds a reading of `params.kind`, or edits `params.measurement`. */
const MeasurementFormScreen = ({ navigation, route }) => {
  const { measurement, kind: requestedKind } = route.params ?? {};
  const { isNarrow } = useDisplay();
  const [kind, setKind] = useState(
    measurement?.kind ?? requestedKind ?? 'blood_pressure',
  );
  // One id for each kind, kept across attempts, so that a resend cannot store a reading twice.
  const [newIds] = useState(() => ({
    blood_pressure: createUuid(),
    glucose: createUuid(),
  }));
  const lastGlucoseUnit = useMeasurements('glucose').data?.[0]?.glucoseUnit;
  const [defaultValues] = useState(() =>
    getDefaultValues(measurement, lastGlucoseUnit ?? 'mg/dL'),
  );
  const form = useForm({ defaultValues });
  const save = useSaveMeasurement({ isNew: !measurement });
  const [advice, setAdvice] = useState(null);
  const [isDeleted, setIsDeleted] = useState(false);

  // The last unit can load after the form has opened. It never replaces one that is in use.
  useEffect(() => {
    const isUntouched =
      !form.getValues('glucose') && !form.getFieldState('glucoseUnit').isDirty;
    if (lastGlucoseUnit && isUntouched) {
      form.setValue('glucoseUnit', lastGlucoseUnit);
    }
  }, [form, lastGlucoseUnit]);

  // Leaving after a render lets the unsaved-changes guard unmount first.
  useEffect(() => {
    if (isDeleted) {
      showToast('Reading deleted');
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  const saveReading = async (values, answer) => {
    const request = {
      id: measurement?.id ?? newIds[kind],
      ...buildRequest(kind, values, defaultValues),
      ...answer,
    };
    const alertKind = getAlertKind(request);
    try {
      await save.mutateAsync(request);
    } catch (error) {
      if (alertKind && error.status !== 422) {
        setAdvice({ measurement: request, alertKind, isSaved: false });
      }
      throw error;
    }
    if (alertKind) {
      setAdvice({ measurement: request, alertKind, isSaved: true });
    } else {
      showToast('Reading saved');
      navigation.goBack();
    }
  };

  const handleSave = answer =>
    createSubmitHandler(form, values => saveReading(values, answer))();

  const handleCancelQuestion = () => {
    save.reset();
    form.clearErrors('root');
  };

  if (advice) {
    return (
      <>
        <SafetyAdvice
          {...advice}
          onClose={advice.isSaved ? navigation.goBack : () => setAdvice(null)}
        />
        {!advice.isSaved && <UnsavedChangesGuard control={form.control} />}
      </>
    );
  }

  const question = save.error?.code === 'measurement_question' && save.error;
  const Fields = kind === 'glucose' ? GlucoseFields : BloodPressureFields;
  return (
    <Screen
      title={measurement ? 'Edit reading' : 'Add a reading'}
      offlineMessage="Saving needs a connection."
      footer={
        <>
          {!question && <FormError control={form.control} />}
          <Button
            label="Save reading"
            loading={form.formState.isSubmitting}
            onPress={() => handleSave()}
          />
        </>
      }
    >
      {!measurement && (
        <SegmentedControl
          label="Kind of reading"
          options={listKindOptions(isNarrow)}
          value={kind}
          onChange={setKind}
        />
      )}
      <Fields form={form} />
      <MeasuredAtFields
        control={form.control}
        measuredAt={measurement?.measuredAt}
      />
      {measurement && (
        <DeleteMeasurementButton
          measurement={measurement}
          onDeleted={() => setIsDeleted(true)}
        />
      )}
      {question && (
        <MeasurementQuestionDialog
          question={question}
          request={save.variables}
          onAnswer={handleSave}
          onCancel={handleCancelQuestion}
        />
      )}
      {!isDeleted && <UnsavedChangesGuard control={form.control} />}
    </Screen>
  );
};

export default MeasurementFormScreen;
