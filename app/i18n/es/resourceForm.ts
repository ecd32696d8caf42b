import type {Translations} from '../en';

export const resourceForm: Translations['resourceForm'] = {};
