import {
  acknowledgementSchema,
  batchAcknowledgementSchema,
  errorBodySchema,
  healthSchema,
  pageSchema,
  photoAcknowledgementSchema,
  sessionSchema,
  siteSchema,
  workOrderAcknowledgementSchema,
} from '@gaugewalk/domain';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import type { Clock } from '../device/services';
import { SyncApiError, type RecordType, type ServerConnection, type SyncApi } from './sync-api';

export const REQUEST_TIMEOUT_MS = 20_000;

const RECORD_PATHS: Record<RecordType, string> = {
  photo: '/photos',
  note: '/notes',
  result: '/results',
  log: '/logs',
  work_order: '/work-orders',
  run: '/runs',
};

interface TransportOptions extends Pick<AxiosRequestConfig, 'adapter' | 'httpsAgent'> {
  clock: Clock;
}

export function createAxiosSyncApi(
  { serverUrl, token, signal }: ServerConnection,
  { clock, ...axiosDefaults }: TransportOptions,
): SyncApi {
  const client = axios.create({ ...axiosDefaults, baseURL: serverUrl, validateStatus: null });
  const authorization: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};

  async function sendRequest(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    if (signal?.aborted) throw new SyncApiError('network');

    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const cancelTimeout = clock.setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    signal?.addEventListener('abort', abortRequest);

    const response = await client
      .request({ headers: authorization, ...config, signal: controller.signal })
      .catch(() => {
        const hasTimedOut = controller.signal.aborted && !signal?.aborted;
        throw new SyncApiError(hasTimedOut ? 'timeout' : 'network');
      })
      .finally(() => {
        cancelTimeout();
        signal?.removeEventListener('abort', abortRequest);
      });

    const { status, data } = response;
    if (status >= 200 && status < 300) return response;
    const message = errorBodySchema.safeParse(data).data?.message;
    throw new SyncApiError(status === 401 ? 'unauthorized' : 'rejected', { status, message });
  }

  async function requestJson<Body>(
    schema: z.ZodType<Body>,
    config: AxiosRequestConfig,
  ): Promise<Body> {
    const { status, data } = await sendRequest(config);
    const parsed = schema.safeParse(data);
    if (!parsed.success) throw new SyncApiError('malformed_response', { status });
    return parsed.data;
  }

  async function requestNoContent(config: AxiosRequestConfig): Promise<void> {
    const { status } = await sendRequest(config);
    if (status !== 204) throw new SyncApiError('malformed_response', { status });
  }

  function putWithDeviceTime<Body>(
    schema: z.ZodType<Body>,
    url: string,
    data: unknown,
  ): Promise<Body> {
    const headers = { ...authorization, 'X-Device-Time': clock.now().toISOString() };
    return requestJson(schema, { method: 'PUT', url, data, headers });
  }

  async function putRecord<Body extends { id: string }>(
    schema: z.ZodType<Body>,
    type: RecordType,
    id: string,
    data: unknown,
  ): Promise<Body> {
    const acknowledgement = await putWithDeviceTime(schema, `${RECORD_PATHS[type]}/${id}`, data);
    if (acknowledgement.id !== id) throw new SyncApiError('malformed_response');
    return acknowledgement;
  }

  // Without a body, axios would label a POST as a form, which the server does not parse.
  const emptyPostHeaders = { ...authorization, 'Content-Type': false };

  return {
    // The token is withheld until `/health` has identified the server.
    getHealth: () => requestJson(healthSchema, { url: '/health', headers: {} }),
    logIn: (data) =>
      requestJson(sessionSchema, { method: 'POST', url: '/auth/login', data, headers: {} }),
    logOut: () =>
      requestNoContent({ method: 'POST', url: '/auth/logout', headers: emptyPostHeaders }),
    getSite: () => requestJson(siteSchema, { url: '/site' }),
    getPage: (resource, params) => requestJson(pageSchema, { url: `/${resource}`, params }),
    putPhoto: (id, photo, file) => {
      const form = new FormData();
      form.append('parent_type', photo.parent_type);
      form.append('parent_id', photo.parent_id);
      // React Native's FormData also accepts `{uri, name, type}`, which the DOM types omit.
      form.append('file', file as Blob);
      return putRecord(photoAcknowledgementSchema, 'photo', id, form);
    },
    putNote: (id, note) => putRecord(acknowledgementSchema, 'note', id, note),
    putResult: (id, result) => putRecord(acknowledgementSchema, 'result', id, result),
    putResults: (items) =>
      putWithDeviceTime(batchAcknowledgementSchema, RECORD_PATHS.result, { items }),
    putLog: (id, log) => putRecord(acknowledgementSchema, 'log', id, log),
    putWorkOrder: (id, workOrder) =>
      putRecord(workOrderAcknowledgementSchema, 'work_order', id, workOrder),
    putRun: (id, run) => putRecord(acknowledgementSchema, 'run', id, run),
    deleteRecord: (type, id) =>
      requestNoContent({ method: 'DELETE', url: `${RECORD_PATHS[type]}/${id}` }),
    getPhotoSource: (id, size) => ({
      uri: `${serverUrl}${RECORD_PATHS.photo}/${id}${size === 'thumbnail' ? '?size=thumbnail' : ''}`,
      headers: authorization,
    }),
  };
}
