import NotificationPrompt from '../../components/account/NotificationPrompt';
import SignOutButton from '../../components/account/SignOutButton';
import {
  AppText,
  Avatar,
  Button,
  callPhone,
  ListRow,
  RowGroup,
  Screen,
  SectionTitle,
  SwitchRow,
} from '../../components/common';
import { useConfig } from '../../hooks/useConfig';
import { useDisplayMode } from '../../hooks/useDisplayMode';
import { useProfile, useProfileQuery } from '../../hooks/useProfile';
import { formatPhone } from '../../utils/phone';
import { formatCount } from '../../utils/text';

const CARE_LINKS = [
  { routeName: 'Medications', icon: 'calendar-heart', title: 'My medicines' },
  {
    routeName: 'Devices',
    icon: 'record-circle-outline',
    title: 'Devices',
    subtitle: 'Your ring, its battery and last sync',
  },
  {
    routeName: 'Family',
    icon: 'account-heart-outline',
    tone: 'heartRate',
    title: 'Family',
    subtitle: 'Who you share with, and who you follow',
  },
  { routeName: 'Consultations', icon: 'stethoscope', title: 'Consultations' },
  {
    routeName: 'Orders',
    icon: 'package-variant-closed',
    tone: 'accent',
    title: 'Orders',
  },
  { routeName: 'Addresses', icon: 'map-marker-outline', title: 'Addresses' },
];

const PRIVACY_LINKS = [
  {
    routeName: 'AccessLog',
    icon: 'eye-outline',
    tone: 'bloodOxygen',
    title: 'Who viewed my data',
  },
  {
    routeName: 'SignedInPhones',
    icon: 'cellphone-key',
    tone: 'bloodOxygen',
    title: 'Signed-in phones',
  },
  {
    routeName: 'Export',
    icon: 'download-outline',
    tone: 'bloodOxygen',
    title: 'Download my data',
  },
  {
    routeName: 'PrivacyNotice',
    icon: 'shield-lock-outline',
    tone: 'bloodOxygen',
    title: 'Privacy notice',
  },
];

const MeScreen = ({ navigation }) => {
  const profile = useProfile();
  const { refetch } = useProfileQuery();
  const { supportNumber } = useConfig();
  const [displayMode, chooseDisplayMode] = useDisplayMode();
  const credits = formatCount(profile.creditBalance, 'credit');

  const renderLink = ({ routeName, ...rowProps }) => (
    <ListRow
      key={routeName}
      onPress={() => navigation.navigate(routeName)}
      {...rowProps}
    />
  );

  return (
    <Screen
      title="Me"
      onRefresh={refetch}
      readAloudText={`You are signed in as ${profile.name}. You have ${credits}.`}
    >
      <RowGroup>
        <ListRow
          leading={<Avatar name={profile.name} size={44} />}
          title={profile.name}
          subtitle={formatPhone(profile.phone)}
          onPress={() => navigation.navigate('EditProfile')}
        >
          <AppText variant="caption">Edit your profile</AppText>
        </ListRow>
        {renderLink({
          routeName: 'Credits',
          icon: 'star-four-points',
          tone: 'accent',
          title: credits,
          subtitle: 'For consultations and medicines',
        })}
        <SwitchRow
          icon="format-size"
          title="Large text"
          subtitle="Bigger text and buttons"
          checked={displayMode === 'large'}
          onChange={isLarge =>
            chooseDisplayMode(isLarge ? 'large' : 'standard')
          }
        />
      </RowGroup>
      <NotificationPrompt />

      <SectionTitle>My care</SectionTitle>
      <RowGroup>{CARE_LINKS.map(renderLink)}</RowGroup>

      <SectionTitle>Privacy</SectionTitle>
      <RowGroup>{PRIVACY_LINKS.map(renderLink)}</RowGroup>

      <SectionTitle>Help</SectionTitle>
      <RowGroup>
        {renderLink({
          routeName: 'Tour',
          icon: 'map-outline',
          title: 'Welcome tour',
        })}
        {supportNumber ? (
          <ListRow
            icon="phone-outline"
            title="Call support"
            subtitle={formatPhone(supportNumber)}
            onPress={() => callPhone(supportNumber)}
          />
        ) : null}
      </RowGroup>

      <SignOutButton icon="logout" />
      <Button
        variant="dangerText"
        label="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
};

export default MeScreen;
