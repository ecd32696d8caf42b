/** Inlined by Babel from the `.env` files and the environment. */
declare module '@env' {
  export const API_BASE_URL: string | undefined;
  export const WEBSITE_URL: string | undefined;
}
