import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  Notice,
  Screen,
  showToast,
} from '../../components/common';
import {
  createSubmitHandler,
  FormError,
  OptionsField,
  TextField,
  UnsavedChangesGuard,
} from '../../components/forms';
import DeliveryDialog from '../../components/medications/DeliveryDialog';
import InstructionsCard from '../../components/medications/InstructionsCard';
import {
  buildFormValues,
  buildRequestBody,
} from '../../components/medications/medicationForm';
import NameField from '../../components/medications/NameField';
import SameIngredientDialog from '../../components/medications/SameIngredientDialog';
import ScheduleFields from '../../components/medications/ScheduleFields';
import SupplyField from '../../components/medications/SupplyField';
import { DOSE_UNITS } from '../../content/medications';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSaveMedication } from '../../hooks/useMedications';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { colors, spacing } from '../../theme';

const UNIT_OPTIONS = Object.entries(DOSE_UNITS).map(([value, { label }]) => ({
  value,
  label,
}));

// The 409 codes with which the server asks the patient before it saves.
const QUESTION_CODES = ['same_ingredient', 'delivery_in_transit'];

const MedicationForm = ({ title, medication, draft }) => {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const notificationPermission = useNotificationPermission();
  const saveMedication = useSaveMedication(medication?.id);
  const form = useForm({
    defaultValues: buildFormValues({ medication, draft }),
  });
  const { control, formState, setError, setValue } = form;
  const [name, unit] = useWatch({ control, name: ['name', 'unit'] });
  const [conflictingNames, setConflictingNames] = useState([]);
  // The open question's `code`, and the `answers` to the previous ones.
  const [question, setQuestion] = useState(null);
  const source = medication ?? draft;
  const hasFieldErrors = Object.keys(formState.errors).some(
    key => key !== 'root',
  );

  const submitValues = async (values, answers) => {
    const body = buildRequestBody(values, { medication, draft });
    try {
      await saveMedication.mutateAsync({ ...body, ...answers });
    } catch (error) {
      if (!QUESTION_CODES.includes(error.code)) {
        throw error;
      }
      setConflictingNames(error.details?.medicationNames ?? conflictingNames);
      setQuestion({ code: error.code, answers });
      // An error keeps the unsaved-changes guard active.
      setError('root.question', { type: 'server' });
      return;
    }
    showToast(
      medication ? 'Your changes are saved' : 'Added to your medicines',
    );
    if (
      body.doseTimes.length > 0 &&
      notificationPermission.permission === 'undetermined'
    ) {
      notificationPermission.enable();
    }
    navigation.goBack();
  };

  const saveForm = answer => {
    setQuestion(null);
    return createSubmitHandler(form, values =>
      submitValues(values, { ...question?.answers, ...answer }),
    )();
  };

  return (
    <Screen
      title={title}
      offlineMessage="You can save when you’re back online."
      contentStyle={styles.content}
      footer={
        <>
          <FormError control={control} />
          {hasFieldErrors && (
            <AppText variant="caption" color={colors.danger} align="center">
              Please check the answers marked in red.
            </AppText>
          )}
          <Button
            label={medication ? 'Save changes' : 'Add to my medicines'}
            loading={formState.isSubmitting}
            disabled={!isOnline}
            onPress={() => saveForm()}
          />
        </>
      }
    >
      {source?.drugId ? (
        <InstructionsCard
          medication={{
            ...source,
            instructions: source.doctorName && source.instructions,
          }}
        />
      ) : (
        <NameField
          control={control}
          setValue={setValue}
          offersCatalog={!medication}
        />
      )}
      {!draft?.unit && (
        <OptionsField
          control={control}
          name="unit"
          rules={{ required: 'Please choose how you count it.' }}
          label="How do you count it?"
          options={UNIT_OPTIONS}
          layout="chips"
        />
      )}
      <ScheduleFields control={control} />
      {!medication && (
        <SupplyField
          control={control}
          unit={unit}
          hint="Optional. We add each later delivery for you, and tell you a week before it runs out."
        />
      )}
      {!source?.doctorName && (
        <TextField
          control={control}
          name="instructions"
          label="Note"
          hint="Optional, such as “with food”."
          maxLength={300}
        />
      )}
      <Notice
        tone="primary"
        icon="shield-check-outline"
        message="Enter what your doctor or the label says. Ringwell never works out a dose for you."
      />
      <SameIngredientDialog
        visible={question?.code === 'same_ingredient'}
        name={name}
        medicationNames={conflictingNames}
        onAnswer={sameIngredientAction => saveForm({ sameIngredientAction })}
        onCancel={() => setQuestion(null)}
      />
      <DeliveryDialog
        visible={question?.code === 'delivery_in_transit'}
        onAnswer={includesDelivery => saveForm({ includesDelivery })}
        onCancel={() => setQuestion(null)}
      />
      <UnsavedChangesGuard control={control} />
    </Screen>
  );
};

const styles = StyleSheet.create({ content: { gap: spacing.lg } });

export default MedicationForm;
