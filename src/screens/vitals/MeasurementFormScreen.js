import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import {
  Button,
  Notice,
  Screen,
  SegmentedControl,
  showToast,
} from '../../components/common';
import { UnsavedChangesGuard } from '../../components/forms';
import BloodPressureFields from '../../components/measurements/BloodPressureFields';
import DeleteMeasurementButton from '../../components/measurements/DeleteMeasurementButton';
import GlucoseFields from '../../components/measurements/GlucoseFields';
import MeasuredAtFields from '../../components/measurements/MeasuredAtFields';
import {
  buildMeasurement,
  getDefaultValues,
} from '../../components/measurements/measurementForm';
import MeasurementQuestionDialog from '../../components/measurements/MeasurementQuestionDialog';
import SafetyAdvice from '../../components/measurements/SafetyAdvice';
import { findMeasurementProblem } from '../../content/measurementChecks';
import { getAlertKind } from '../../content/measurementSafety';
import { MEASURES } from '../../content/measures';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  useMeasurementChange,
  useMeasurements,
} from '../../hooks/useMeasurements';
import { useServices } from '../../hooks/useServices';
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
  const { measurementLog } = useServices();
  const { isNarrow } = useDisplay();
  const isOnline = useIsOnline();
  const [kind, setKind] = useState(
    measurement?.kind ?? requestedKind ?? 'blood_pressure',
  );
  // Kept across taps, so that a double tap cannot store a reading twice.
  const [id] = useState(() => measurement?.id ?? createUuid());
  const refusal = useMeasurementChange(id)?.refusal;
  const lastGlucoseUnit = useMeasurements('glucose').data?.[0]?.glucoseUnit;
  const [defaultValues] = useState(() =>
    getDefaultValues(measurement, lastGlucoseUnit ?? 'mg/dL'),
  );
  const form = useForm({ defaultValues });
  const [question, setQuestion] = useState(null);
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

  const saveMeasurement = async (values, answer) => {
    const identity = { id, kind, measuredAt: measurement?.measuredAt };
    const entered = {
      ...buildMeasurement(identity, values, defaultValues),
      ...answer,
    };
    const problem = findMeasurementProblem(entered);
    setQuestion(problem?.suggestion && { measurement: entered, problem });
    if (problem) {
      // An error marks the submit as failed, which keeps the unsaved-changes guard active.
      form.setError(
        problem.field ?? 'root.question',
        {
          message: problem.message,
        },
        { shouldFocus: Boolean(problem.field) },
      );
      return;
    }

    await measurementLog.saveMeasurement(entered);
    const alertKind = getAlertKind(entered);
    if (alertKind) {
      setAdvice({ measurement: entered, alertKind });
    } else {
      showToast(isOnline ? 'Reading saved' : 'Reading saved on this phone');
      navigation.goBack();
    }
  };

  const handleSave = answer =>
    form.handleSubmit(values => saveMeasurement(values, answer))();

  const handleDelete = async () => {
    await measurementLog.deleteMeasurement(measurement);
    setIsDeleted(true);
  };

  if (advice) {
    return (
      <SafetyAdvice
        {...advice}
        onEdit={() =>
          navigation.replace('EditMeasurement', {
            measurement: advice.measurement,
          })
        }
        onClose={navigation.goBack}
      />
    );
  }

  const Fields = kind === 'glucose' ? GlucoseFields : BloodPressureFields;
  return (
    <Screen
      title={measurement ? 'Edit reading' : 'Add a reading'}
      offlineMessage="You can still save."
      footer={
        <Button
          label="Save reading"
          loading={form.formState.isSubmitting}
          onPress={() => handleSave()}
        />
      }
    >
      {refusal && (
        <Notice
          tone="danger"
          title="This reading couldn’t be sent"
          message={refusal}
        />
      )}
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
          onDelete={handleDelete}
        />
      )}
      {question && (
        <MeasurementQuestionDialog
          {...question}
          onAnswer={handleSave}
          onCancel={() => setQuestion(null)}
        />
      )}
      {!isDeleted && <UnsavedChangesGuard control={form.control} />}
    </Screen>
  );
};

export default MeasurementFormScreen;
