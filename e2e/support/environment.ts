export const API_PORT = Number(process.env.E2E_API_PORT ?? 8100);
export const APP_PORT = API_PORT + 1;

export const API_URL = `http://localhost:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;

/** The browser's clock starts here, as the server's does in `dev.e2e_settings`. */
export const START_INSTANT = '2027-01-08T04:00:00Z';

export const SERVER_ENVIRONMENT = {
  DJANGO_SETTINGS_MODULE: 'dev.e2e_settings',
  // Never the process's DATABASE_URL: this database is dropped on each run.
  DATABASE_URL: process.env.E2E_DATABASE_URL ?? 'postgres:///onglai_e2e',
  PUBLIC_URL: API_URL,
};
