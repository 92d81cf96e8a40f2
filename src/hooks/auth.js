import { useNavigation } from '@react-navigation/native';

import { useApiMutation } from './useApiMutation';
import * as authApi from '../api/auth';
import { useSession } from '../contexts/SessionContext';

/** Returns a function that sends a request for a token and starts the session with it. */
function useAuthRequest(sendRequest) {
  const navigation = useNavigation();
  const { client, startSession } = useSession();
  return async (request) => {
    try {
      await startSession(await sendRequest(client, request));
    } catch (error) {
      if (error.code !== 'school_not_enrolled') {
        throw error;
      }
      navigation.navigate('NotEnrolled');
    }
  };
}

export function useSignIn() {
  return useAuthRequest(authApi.logInUser);
}

export function useRegisterParent() {
  return useAuthRequest(authApi.registerParent);
}

export function useAcceptInvitation() {
  return useAuthRequest(authApi.acceptInvitation);
}

export function useRequestPasswordReset() {
  return useApiMutation(authApi.requestPasswordReset);
}

export function useConfirmPasswordReset() {
  return useAuthRequest(authApi.confirmPasswordReset);
}
