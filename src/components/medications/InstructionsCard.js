import { StyleSheet } from 'react-native';
import { DOSE_UNITS } from '../../content/medications';
import { colors, spacing, useDisplay } from '../../theme';
import { AppText, GradientCard, Icon } from '../common';

/** The medicine's name, and its dose text exactly as the doctor or the patient wrote it. */
const InstructionsCard = ({
  medication: { name, unit, instructions, doctorName },
}) => {
  const { isNarrow, isVeryNarrow } = useDisplay();
  const titleVariant = isNarrow ? 'heading' : 'headline';
  return (
    <GradientCard>
      {!isNarrow && (
        <Icon
          name={DOSE_UNITS[unit ?? 'dose'].icon}
          size={32}
          color={colors.accentLight}
        />
      )}
      <AppText
        variant={isVeryNarrow ? 'label' : titleVariant}
        weight="bold"
        role="heading"
        color={colors.onPrimary}
      >
        {name}
      </AppText>
      {instructions ? (
        <>
          <AppText
            variant="caption"
            color={colors.onPrimaryMuted}
            style={styles.source}
          >
            {doctorName ? `${doctorName} wrote` : 'Your note'}
          </AppText>
          <AppText variant="label" color={colors.onPrimary}>
            {instructions}
          </AppText>
        </>
      ) : null}
    </GradientCard>
  );
};

const styles = StyleSheet.create({ source: { paddingTop: spacing.xs } });

export default InstructionsCard;
