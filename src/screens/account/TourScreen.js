import WelcomeTour from '../../components/account/WelcomeTour';

const TourScreen = ({ navigation }) => (
  <WelcomeTour onFinish={navigation.goBack} />
);

export default TourScreen;
