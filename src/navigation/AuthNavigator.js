import RouteNavigator from './RouteNavigator';
import AcceptInvitationScreen from '../screens/auth/AcceptInvitationScreen';
import ForgotPasswordScreen from '../screens/auth/ForgotPasswordScreen';
import NotEnrolledScreen from '../screens/auth/NotEnrolledScreen';
import RegistrationScreen from '../screens/auth/RegistrationScreen';
import ResetPasswordScreen from '../screens/auth/ResetPasswordScreen';
import SignInScreen from '../screens/auth/SignInScreen';

const ROUTES = {
  screens: {
    SignIn: SignInScreen,
    Registration: RegistrationScreen,
    AcceptInvitation: AcceptInvitationScreen,
    ForgotPassword: ForgotPasswordScreen,
    ResetPassword: ResetPasswordScreen,
    NotEnrolled: NotEnrolledScreen,
  },
};

export default function AuthNavigator() {
  return <RouteNavigator routes={ROUTES} />;
}
