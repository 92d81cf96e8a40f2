import { addEventListener, configure } from '@react-native-community/netinfo';

export function createNetworkService(apiUrl) {
  // The default probe polls a Google address and expects 204 from a HEAD request.
  configure({
    // Android's own check fails on a network that reaches the API but not Google.
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
  });

  return {
    subscribeToConnection: (listener) =>
      // Both fields are null until they are known.
      addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
