import type { List } from '@featherline/contract/common';
import type { ErrorBody } from '@featherline/contract/errors';
import axios, { type AxiosError } from 'axios';
import { convertToApiError } from './ApiError';
import { synchronizeServerClock } from './serverClock';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiListeners {
  onTokenRejected: () => void;
  /** Called after every request, with whether it reached the server. */
  onReachabilityMeasured: (isReachable: boolean) => void;
}

const apiClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });
let listeners: ApiListeners | undefined;

apiClient.interceptors.response.use(
  response => {
    synchronizeServerClock(response.headers.date);
    listeners?.onReachabilityMeasured(true);
    return response;
  },
  (axiosError: AxiosError<ErrorBody | undefined>) => {
    const error = convertToApiError(axiosError);
    listeners?.onReachabilityMeasured(error.code !== 'unreachable');
    // A late 401 for an earlier token must not sign out the current account.
    const sentHeader = axiosError.config?.headers.Authorization;
    if (
      error.code === 'unauthenticated' &&
      sentHeader &&
      sentHeader === apiClient.defaults.headers.common.Authorization
    ) {
      listeners?.onTokenRejected();
    }
    throw error;
  },
);

export function setApiUrl(apiUrl: string): void {
  apiClient.defaults.baseURL = apiUrl;
}

export function setApiToken(token: string | null): void {
  apiClient.defaults.headers.common.Authorization = token
    ? `Bearer ${token}`
    : undefined;
}

export function setApiListeners(apiListeners: ApiListeners): void {
  listeners = apiListeners;
}

export async function getJson<Body>(
  path: string,
  params?: object,
): Promise<Body> {
  return (await apiClient.get<Body>(path, { params })).data;
}

export async function getItems<Item>(
  path: string,
  params?: object,
): Promise<Item[]> {
  return (await getJson<List<Item>>(path, params)).items;
}

/** The body defaults to `{}` because axios labels a missing body as a form, which the server refuses. */
export async function sendJson<Body = void>(
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  data: object = {},
): Promise<Body> {
  return (await apiClient.request<Body>({ method, url: path, data })).data;
}
