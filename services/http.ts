import { apiErrorSchema } from '@tarima/contract';
import axios, { isAxiosError, isCancel, type AxiosInstance } from 'axios';
import { z } from 'zod';
import { actAs, endSession, useSession } from '@/store/session';
import { ApiError } from './api-error';
import { recheckConnection } from './connection';

const TIMEOUT_MS = 20_000;
const refusalSchema = z.object({ error: apiErrorSchema });

const bearer = (): string | undefined => {
  const { token } = useSession.getState();
  return token ? `Bearer ${token}` : undefined;
};

function toApiError(failure: unknown): unknown {
  if (isCancel(failure) || !isAxiosError(failure)) return failure;

  const refusal = refusalSchema.safeParse(failure.response?.data).data?.error;
  if (!refusal) {
    // A proxy in front of the server may have a size limit of its own.
    if (failure.response?.status === 413) return new ApiError('too_large');
    recheckConnection();
    return new ApiError('unreachable');
  }
  // A late answer to an earlier sign-in says nothing about the present one.
  if (failure.config?.headers.Authorization === bearer()) {
    if (refusal.code === 'signed_out') endSession();
    // A draft is sent as its own profile, whose refusal says nothing about the acting one.
    const isActingProfile =
      failure.config?.headers['X-Profile-Id'] === useSession.getState().profileId;
    if (refusal.code === 'not_your_profile' && isActingProfile) actAs(null);
  }
  return new ApiError(refusal.code, refusal.fields);
}

/** axios with the session on every request, and an `ApiError` for every failure. */
export function createHttp(baseURL: string): AxiosInstance {
  const http = axios.create({ baseURL, timeout: TIMEOUT_MS });
  http.interceptors.request.use((request) => {
    request.headers.set('Authorization', bearer(), false);
    request.headers.set('X-Profile-Id', useSession.getState().profileId, false);
    return request;
  });
  http.interceptors.response.use(undefined, (failure: unknown) => {
    throw toApiError(failure);
  });
  return http;
}
