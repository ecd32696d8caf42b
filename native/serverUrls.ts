import {API_BASE_URL, WEBSITE_URL} from '@env';

// The addresses of `npm run dev`. metro.config.js refuses to build a release bundle that would use them.
const DEV_API_BASE_URL = 'http://localhost:3000';
const DEV_WEBSITE_URL = 'http://localhost:5173';

export const apiBaseUrl = API_BASE_URL || DEV_API_BASE_URL;

export const websiteUrl = (WEBSITE_URL || DEV_WEBSITE_URL).replace(/\/+$/, '');
