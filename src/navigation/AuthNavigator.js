import RouteNavigator from './RouteNavigator';
import NotEnrolledScreen from '../screens/auth/NotEnrolledScreen';
import RegistrationScreen from '../screens/auth/RegistrationScreen';
import SignInScreen from '../screens/auth/SignInScreen';

const ROUTES = {
  screens: {
    SignIn: SignInScreen,
    Registration: RegistrationScreen,
    NotEnrolled: NotEnrolledScreen,
  },
};

export default function AuthNavigator() {
  return <RouteNavigator routes={ROUTES} />;
}
