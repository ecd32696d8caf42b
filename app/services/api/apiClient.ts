import axios, {type AxiosRequestConfig} from 'axios';
import {roundCoordinate} from '../../common/coordinates';
import type {Resource} from '../../common/resource';
import {REQUEST_TIMEOUT_MS} from '../../config/limits';
import type {DeviceServices} from '../device/deviceServices';
import type {
  GeocodeResult,
  ResourceQuery,
  SuggestionReceipt,
  SuggestionRequest,
  SuggestionStatus,
} from './apiTypes';

export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient(options: DeviceServices['api']) {
  const http = axios.create({
    ...options,
    timeout: REQUEST_TIMEOUT_MS,
    // A Wi-Fi portal or a school filter answers 200 with HTML, which must count as a failure.
    responseType: 'json',
    transitional: {silentJSONParsing: false},
  });

  async function sendRequest<Reply>(
    config: AxiosRequestConfig,
  ): Promise<Reply> {
    return (await http.request<Reply>(config)).data;
  }

  return {
    /** Rounds every coordinate, so that no caller can send an exact position. */
    searchResources(
      {bbox, center, filters}: ResourceQuery,
      timeMs: number,
      signal?: AbortSignal,
    ) {
      const params = {
        bbox: bbox.map(roundCoordinate).join(','),
        lat: roundCoordinate(center.lat),
        lng: roundCoordinate(center.lng),
        filters: filters.join(','),
        referenceTime: new Date(timeMs).toISOString(),
      };
      return sendRequest<Resource[]>({url: '/resources', params, signal});
    },

    getResource(resourceId: string, signal?: AbortSignal) {
      return sendRequest<Resource>({
        url: `/resources/${encodeURIComponent(resourceId)}`,
        signal,
      });
    },

    geocodeText(text: string, signal?: AbortSignal) {
      return sendRequest<GeocodeResult>({
        url: '/geocode',
        params: {q: text},
        signal,
      });
    },

    getCompletions(text: string, signal?: AbortSignal) {
      return sendRequest<GeocodeResult[]>({
        url: '/geocode/completions',
        params: {q: text},
        signal,
      });
    },

    submitSuggestion(suggestion: SuggestionRequest, signal?: AbortSignal) {
      return sendRequest<SuggestionReceipt>({
        method: 'post',
        url: '/suggestions',
        data: suggestion,
        signal,
      });
    },

    getSuggestionStatuses(installId: string, signal?: AbortSignal) {
      return sendRequest<SuggestionStatus[]>({
        url: '/suggestions',
        params: {installId},
        signal,
      });
    },

    withdrawSuggestion(serverId: string, installId: string) {
      return sendRequest<SuggestionReceipt>({
        method: 'post',
        url: `/suggestions/${encodeURIComponent(serverId)}/withdraw`,
        data: {installId},
      });
    },
  };
}
