import axios, {type AxiosRequestConfig} from 'axios';
import type {Resource} from '../../app/common/resource';
import {REQUEST_TIMEOUT_MS} from '../../app/config/limits';
import {createApiClient} from '../../app/services/api/apiClient';
import type * as Api from './adminTypes';

/** The duration of a file transfer depends on the size of the file. */
const NO_TIMEOUT = 0;

/** A request that follows typing waits this long after the last key. */
export const TYPING_DEBOUNCE_MS = 300;

const http = axios.create({baseURL: '/admin/api', timeout: REQUEST_TIMEOUT_MS});

async function sendRequest<Reply>(config: AxiosRequestConfig): Promise<Reply> {
  return (await http.request<Reply>(config)).data;
}

function sendPost<Reply>(url: string, data: object = {}): Promise<Reply> {
  return sendRequest({method: 'post', url, data});
}

function buildPath(...segments: (string | number)[]): string {
  return segments.map(encodeURIComponent).join('/');
}

export const publicApi = createApiClient({baseURL: '/'});

export const adminApi = {
  logIn: (credentials: Api.Credentials) =>
    sendPost<Api.Moderator>('login', credentials),

  logOut: () => sendPost('logout'),

  getSession: () => sendRequest<Api.Moderator>({url: 'session'}),

  getQueue: (params: Api.QueueQuery) =>
    sendRequest<Api.QueuePage>({url: 'suggestions', params}),

  getReview: (serverId: string) =>
    sendRequest<Api.Review>({url: buildPath('suggestions', serverId)}),

  acceptSuggestion: (serverId: string, acceptance: Api.Acceptance) =>
    sendPost<Api.Decision>(
      buildPath('suggestions', serverId, 'accept'),
      acceptance,
    ),

  rejectSuggestion: (serverId: string, versions: Api.ReviewVersions) =>
    sendPost<Api.Decision>(
      buildPath('suggestions', serverId, 'reject'),
      versions,
    ),

  searchResources: (text: string, page: number) =>
    sendRequest<Api.ResourceSearchPage>({
      url: 'resources',
      params: {q: text, page},
    }),

  getCallList: (params: Api.CallListQuery) =>
    sendRequest<Api.ResourcePage>({url: 'call-list', params}),

  findDuplicates: (site: Api.DuplicateQuery) =>
    sendPost<Resource[]>('duplicates', site),

  getResource: (resourceId: string) =>
    sendRequest<Api.StoredResource>({url: buildPath('resources', resourceId)}),

  createResource: (edit: Api.ResourceEdit) =>
    sendPost<Api.StoredResource>('resources', edit),

  updateResource: (resourceId: string, update: Api.ResourceUpdate) =>
    sendRequest<Api.StoredResource>({
      method: 'patch',
      url: buildPath('resources', resourceId),
      data: update,
    }),

  getRevisions: (resourceId: string, page: number) =>
    sendRequest<Api.RevisionPage>({
      url: buildPath('resources', resourceId, 'revisions'),
      params: {page},
    }),

  revertRevision: (resourceId: string, revisionId: number, version: number) =>
    sendPost<Api.StoredResource>(
      buildPath('resources', resourceId, 'revisions', revisionId, 'revert'),
      {version},
    ),

  uploadImport: (file: File, settings: Api.UploadSettings) =>
    sendRequest<Api.ImportJob>({
      method: 'post',
      url: 'imports',
      params: {...settings, fileName: file.name},
      headers: {'content-type': 'application/octet-stream'},
      data: file,
      timeout: NO_TIMEOUT,
    }),

  getLatestImport: () =>
    sendRequest<{job?: Api.ImportJob}>({url: 'imports/latest'}),

  confirmImport: (jobId: string, confirmClosures: boolean) =>
    sendPost<Api.ImportJob>(buildPath('imports', jobId, 'confirm'), {
      confirmClosures,
    }),

  deleteImport: (jobId: string) =>
    sendRequest({method: 'delete', url: buildPath('imports', jobId)}),

  downloadExport: (format: Api.ExportFormat) =>
    sendRequest<Blob>({
      url: 'export',
      params: {format},
      responseType: 'blob',
      timeout: NO_TIMEOUT,
    }),
};
