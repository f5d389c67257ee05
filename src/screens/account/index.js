import AccessLogScreen from './AccessLogScreen';
import CreditsScreen from './CreditsScreen';
import DeleteAccountScreen from './DeleteAccountScreen';
import EditProfileScreen from './EditProfileScreen';
import ExportScreen from './ExportScreen';
import MeScreen from './MeScreen';
import PrivacyNoticeScreen from './PrivacyNoticeScreen';
import SignedInPhonesScreen from './SignedInPhonesScreen';
import TourScreen from './TourScreen';

export default {
  screens: {
    Me: MeScreen,
    EditProfile: EditProfileScreen,
    Credits: CreditsScreen,
    PrivacyNotice: PrivacyNoticeScreen,
    AccessLog: AccessLogScreen,
    SignedInPhones: SignedInPhonesScreen,
    Export: ExportScreen,
    DeleteAccount: DeleteAccountScreen,
    Tour: TourScreen,
  },
};
