import axios from 'axios';
import { REQUEST_TIMEOUT_MS } from '../config/limits';
import { useConnectionStore } from '../store/connectionStore';
import {
  selectMember,
  SIGNED_OUT,
  useSessionStore,
} from '../store/sessionStore';

/** A failed request. status is undefined when no response arrived. */
export class ApiError extends Error {
  constructor({ code, message, details = {}, status }) {
    super(message);
    this.code = code;
    this.details = details;
    this.status = status;
  }

  /** Whether sending the same request again may succeed. */
  get isRetryable() {
    return this.status === undefined || this.status >= 500;
  }
}

/** Resolves with the response body, and rejects with an ApiError. */
export const client = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  paramsSerializer: { indexes: null },
});

function getAuthHeaders() {
  const session = useSessionStore.getState();
  const companyId = selectMember(session)?.companyId;
  return {
    ...(session.token && { Authorization: `Bearer ${session.token}` }),
    ...(companyId && { 'X-Company-Id': companyId }),
  };
}

client.interceptors.request.use(
  config => {
    config.headers.set(getAuthHeaders(), false);
    return config;
  },
  null,
  { synchronous: true },
);

client.interceptors.response.use(
  response => {
    useConnectionStore.setState({ isServerReachable: true });
    return response.data;
  },
  axiosError => {
    const error = toApiError(axiosError);
    useConnectionStore.setState({ isServerReachable: Boolean(error.status) });
    if (error.code === 'invalid_token' && hasCurrentToken(axiosError.config)) {
      useSessionStore.setState(SIGNED_OUT);
    }
    throw error;
  },
);

function hasCurrentToken(config) {
  return config.headers.Authorization === getAuthHeaders().Authorization;
}

function toApiError({ response, code, message }) {
  if (!response) {
    const isTimeout = code === 'ETIMEDOUT';
    return new ApiError({ code: isTimeout ? 'timeout' : 'network', message });
  }
  const body = response.data?.code
    ? response.data
    : { code: 'internal_error', message };
  return new ApiError({ ...body, status: response.status });
}
