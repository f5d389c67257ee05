import {
  AppText,
  EmptyState,
  GradientCard,
  Icon,
  ListRow,
  PagedList,
  Screen,
  SectionTitle,
} from '../../components/common';
import { useFormatMoney } from '../../hooks/useConfig';
import { useCreditEntries } from '../../hooks/useCredits';
import { useProfile } from '../../hooks/useProfile';
import { colors } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { formatCount } from '../../utils/text';

const ICONS_BY_REASON = {
  signup: { icon: 'gift-outline', tone: 'accent' },
  consult: { icon: 'stethoscope', tone: 'primary' },
  order: { icon: 'pill', tone: 'accent' },
  refund: { icon: 'undo-variant', tone: 'primary' },
};

const ROUTES_BY_REF_KIND = {
  consultation: refId => ['Consultation', { consultationId: refId }],
  order: refId => ['OrderStatus', { orderId: refId }],
};

const CreditsScreen = ({ navigation }) => {
  const { creditBalance, timeZone } = useProfile();
  const formatMoney = useFormatMoney();
  const query = useCreditEntries();
  const balance = formatCount(creditBalance, 'credit');
  const explanation = `Worth ${formatMoney(creditBalance)}. Credits can cover up to half of a consultation or an order.`;

  const renderEntry = ({
    item: { reason, description, delta, at, refKind, refId },
  }) => (
    <ListRow
      {...ICONS_BY_REASON[reason]}
      title={description}
      subtitle={formatDateTime(at, timeZone)}
      value={
        <AppText
          variant="label"
          weight="bold"
          color={delta > 0 ? colors.primary : colors.text}
        >
          {delta > 0 ? `+${delta}` : `−${-delta}`}
        </AppText>
      }
      onPress={
        refKind && refId
          ? () => navigation.navigate(...ROUTES_BY_REF_KIND[refKind](refId))
          : undefined
      }
    />
  );

  return (
    <Screen
      title="Credits"
      scroll={false}
      readAloudText={`You have ${balance}. ${explanation}`}
    >
      <PagedList
        query={query}
        renderItem={renderEntry}
        errorTitle="We couldn’t load your credit history"
        empty={
          <EmptyState
            icon="star-four-points"
            tone="accent"
            title="No history yet"
            message="Credits you receive and spend will appear here."
          />
        }
        header={
          <>
            <GradientCard>
              <Icon
                name="star-four-points"
                size={32}
                color={colors.accentLight}
              />
              <AppText variant="title" color={colors.onPrimary}>
                {balance}
              </AppText>
              <AppText variant="caption" color={colors.onPrimaryMuted}>
                {explanation}
              </AppText>
            </GradientCard>
            <SectionTitle>History</SectionTitle>
          </>
        }
      />
    </Screen>
  );
};

export default CreditsScreen;
