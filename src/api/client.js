import { create } from 'axios';

const REQUEST_TIMEOUT_MS = 15000;
export const TRANSFER_TIMEOUT_MS = 120000;

export class ApiError extends Error {
  /** `response` is undefined after a timeout or a connection failure. */
  constructor(message, response) {
    super(response?.data?.message ?? message);
    this.name = 'ApiError';
    this.status = response?.status;
    this.code = response ? (response.data?.code ?? 'internal_error') : 'network_error';
    this.fieldErrors = response?.data?.fieldErrors ?? {};
    this.body = response?.data;
    this.isTransient = !response || response.status >= 500;
  }
}

/** Returns an axios instance that resolves to response bodies and rejects with `ApiError`. */
export function createApiClient({ apiUrl, token, onError }) {
  const client = create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.interceptors.response.use(
    (response) => response.data,
    (axiosError) => {
      const error = new ApiError(axiosError.message, axiosError.response);
      onError?.(error);
      throw error;
    },
  );
  return client;
}
