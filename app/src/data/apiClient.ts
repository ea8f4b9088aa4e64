import type { ErrorBody } from '@featherline/contract/errors';
import axios, { type AxiosError } from 'axios';
import { convertToApiError } from './ApiError';
import { synchronizeServerClock } from './serverClock';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  apiUrl: string;
  onTokenRejected: () => void;
  /** Called after every request, with whether it reached the server. */
  onReachabilityMeasured: (isReachable: boolean) => void;
}

export const apiClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

export function setApiToken(token: string | null): void {
  apiClient.defaults.headers.common.Authorization = token
    ? `Bearer ${token}`
    : undefined;
}

export function configureApiClient({
  apiUrl,
  onTokenRejected,
  onReachabilityMeasured,
}: ApiClientOptions): void {
  apiClient.defaults.baseURL = apiUrl;
  apiClient.interceptors.response.clear();
  apiClient.interceptors.response.use(
    response => {
      synchronizeServerClock(response.headers.date);
      onReachabilityMeasured(true);
      return response;
    },
    (axiosError: AxiosError<ErrorBody | undefined>) => {
      const error = convertToApiError(axiosError);
      onReachabilityMeasured(error.code !== 'unreachable');
      // A late 401 for an earlier token must not sign out the current account.
      const usedCurrentToken =
        axiosError.config?.headers.Authorization ===
        apiClient.defaults.headers.common.Authorization;
      if (error.code === 'unauthenticated' && usedCurrentToken) {
        onTokenRejected();
      }
      throw error;
    },
  );
}

export async function getJson<Body>(
  path: string,
  params?: object,
): Promise<Body> {
  return (await apiClient.get<Body>(path, { params })).data;
}

/** The body defaults to `{}` because axios labels a missing body as a form, which the server refuses. */
export async function sendJson<Body = void>(
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  data: object = {},
): Promise<Body> {
  return (await apiClient.request<Body>({ method, url: path, data })).data;
}

export async function getItems<Item>(
  path: string,
  params?: object,
): Promise<Item[]> {
  return (await getJson<{ items: Item[] }>(path, params)).items;
}
