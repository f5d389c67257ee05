import { DOSE_UNITS } from '../../content/medications';
import { useMedicationDrafts } from '../../hooks/useMedications';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import {
  AppText,
  Button,
  ListRow,
  QueryState,
  RowGroup,
  SectionTitle,
  SkeletonRows,
  StatusPill,
} from '../common';
import ActionRow, { actionStyles } from './ActionRow';

const DraftRow = ({ draft, onAdd }) => {
  const rowProps = {
    icon: DOSE_UNITS[draft.unit ?? 'dose'].icon,
    title: draft.name,
    subtitle: draft.instructions,
  };
  return draft.isListed ? (
    <ListRow
      {...rowProps}
      value={<StatusPill label="On your list" icon="check" />}
    />
  ) : (
    <ActionRow {...rowProps}>
      <Button
        compact
        icon="plus"
        label="Add"
        aria-label={`Add ${draft.name}`}
        onPress={onAdd}
        style={actionStyles.button}
      />
    </ActionRow>
  );
};

/** The items of an order, each one tap from its filled-in form. */
const OrderDrafts = ({ orderId }) => {
  const openRoute = useOpenRoute();
  return (
    <>
      <SectionTitle>From your order</SectionTitle>
      <AppText variant="caption">
        Add each medicine that you want reminders for.
      </AppText>
      <QueryState
        query={useMedicationDrafts({ orderId })}
        skeleton={<SkeletonRows count={1} />}
        errorTitle="We couldn’t load this order"
      >
        {drafts => (
          <RowGroup>
            {drafts.map(draft => (
              <DraftRow
                key={draft.drugId}
                draft={draft}
                onAdd={() =>
                  openRoute('MedicationForm', { orderId, drugId: draft.drugId })
                }
              />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </>
  );
};

export default OrderDrafts;
