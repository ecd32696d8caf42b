import type {Translations} from '../en';

export const nearby: Translations['nearby'] = {};
