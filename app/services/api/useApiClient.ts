import {createContext} from 'react';
import {useRequiredContext} from '../../common/useRequiredContext';
import type {ApiClient} from './apiClient';

export const ApiClientContext = createContext<ApiClient | null>(null);

export function useApiClient(): ApiClient {
  return useRequiredContext(ApiClientContext, 'ApiClientContext');
}
