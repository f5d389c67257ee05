import { Linking } from 'react-native';
import { getDailyMedUrl } from '../../content/pharmacy';
import { capitalize } from '../../utils/text';
import {
  AppText,
  Card,
  Disclaimer,
  ListRow,
  RowGroup,
  SectionTitle,
  showToast,
} from '../common';

const openLabel = labelSetId =>
  Linking.openURL(getDailyMedUrl(labelSetId)).catch(() =>
    showToast('We couldn’t open your browser.', { type: 'error' }),
  );

/** The label summary and the facts of a drug. */
const DrugFacts = ({ drug }) => (
  <>
    <SectionTitle>About this medicine</SectionTitle>
    {drug.labelSummary ? (
      <Card>
        <AppText>{drug.labelSummary}</AppText>
      </Card>
    ) : null}
    <RowGroup>
      <ListRow
        icon="flask-outline"
        title="Contains"
        subtitle={capitalize(drug.genericName)}
      />
      <ListRow
        icon="shape-outline"
        title="Form"
        subtitle={capitalize(drug.dosageForm)}
      />
      {drug.labeler ? (
        <ListRow icon="factory" title="Supplier" subtitle={drug.labeler} />
      ) : null}
      {drug.labelSetId ? (
        <ListRow
          role="link"
          icon="open-in-new"
          title="Full label on DailyMed"
          subtitle="Warnings, side effects and directions"
          onPress={() => openLabel(drug.labelSetId)}
        />
      ) : null}
    </RowGroup>
    <Disclaimer />
  </>
);

export default DrugFacts;
