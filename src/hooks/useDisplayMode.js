import { useDispatch, useSelector } from 'react-redux';
import { displayModeChosen } from '../store/preferencesSlice';

/** Returns `[displayMode, chooseDisplayMode]`. A choice applies at once, offline too; `useProfileSync` saves it. */
export const useDisplayMode = () => {
  const dispatch = useDispatch();
  const displayMode = useSelector(state => state.preferences.displayMode);
  return [displayMode, mode => dispatch(displayModeChosen(mode))];
};
