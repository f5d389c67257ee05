import { useDispatch } from 'react-redux';
import WelcomeTour from '../../components/account/WelcomeTour';
import { tourFinished } from '../../store/preferencesSlice';

const FirstTourScreen = () => {
  const dispatch = useDispatch();
  return <WelcomeTour onFinish={() => dispatch(tourFinished())} />;
};

export default FirstTourScreen;
