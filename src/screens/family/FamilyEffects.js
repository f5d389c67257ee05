import { StackActions, useNavigation } from '@react-navigation/native';
import {
  ENCOURAGEMENTS_QUERY_KEY,
  SHARED_PATIENTS_QUERY_KEY,
  useSharedPatients,
} from '../../hooks/useFamily';
import { useSharedAccess } from '../../hooks/useSharedAccess';
import { useSocketInvalidation } from '../../hooks/useSocketEvent';

const FamilyEffects = () => {
  const rootNavigation = useNavigation();

  // Fetching this list accepts pending invites, on launch and on each return to the foreground.
  useSharedPatients();

  // The dashboard shows what is still shared, or that access has ended.
  useSharedAccess(ownerId => {
    if (rootNavigation.getCurrentRoute()?.params?.ownerId === ownerId) {
      rootNavigation.dispatch(StackActions.popTo('SharedPatient', { ownerId }));
    }
  });

  useSocketInvalidation('encouragement:new', [
    ENCOURAGEMENTS_QUERY_KEY,
    ['home'],
  ]);
  useSocketInvalidation('alert:new', [SHARED_PATIENTS_QUERY_KEY]);
  useSocketInvalidation('alert:updated', [SHARED_PATIENTS_QUERY_KEY]);
  return null;
};

export default FamilyEffects;
