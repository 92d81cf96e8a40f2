export function getApiUrl(hostname) {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:8000`;
}
