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
  const [isAsking, setIsAsking] = useState(false);
  const source = medication ?? draft;
  const hasFieldErrors = Object.keys(formState.errors).some(
    key => key !== 'root',
  );

  const submitValues = async (values, sameIngredientAction) => {
    const body = buildRequestBody(values, { medication, draft });
    try {
      await saveMedication.mutateAsync({ ...body, sameIngredientAction });
    } catch (error) {
      if (error.code !== 'same_ingredient') {
        throw error;
      }
      setConflictingNames(error.details.medicationNames);
      setIsAsking(true);
      // An error keeps the unsaved-changes guard active.
      setError('root.sameIngredient', { type: 'server' });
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

  const saveForm = sameIngredientAction => {
    setIsAsking(false);
    return createSubmitHandler(form, values =>
      submitValues(values, sameIngredientAction),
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
        visible={isAsking}
        name={name}
        medicationNames={conflictingNames}
        onAnswer={saveForm}
        onCancel={() => setIsAsking(false)}
      />
      <UnsavedChangesGuard control={control} />
    </Screen>
  );
};

const styles = StyleSheet.create({ content: { gap: spacing.lg } });

export default MedicationForm;
