import EncouragementsScreen from './EncouragementsScreen';
import FamilyEffects from './FamilyEffects';
import FamilyScreen from './FamilyScreen';
import InviteFamilyScreen from './InviteFamilyScreen';
import SharedPatientScreen from './SharedPatientScreen';
import ShareGrantScreen from './ShareGrantScreen';

export default {
  screens: {
    Family: FamilyScreen,
    InviteFamily: InviteFamilyScreen,
    ShareGrant: ShareGrantScreen,
    SharedPatient: SharedPatientScreen,
    Encouragements: EncouragementsScreen,
  },
  notificationTargets: {
    encouragement: () => ({ name: 'Encouragements' }),
    grant_accepted: () => ({ name: 'Family' }),
    grant_left: () => ({ name: 'Family' }),
  },
  Effects: FamilyEffects,
};
