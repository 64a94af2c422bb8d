export const APP_NAME = 'Onglai';

export const LINK_PREFIX = 'onglai://';

export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000';

export const API_TIMEOUT_MS = 10_000;

export const DATABASE_FILE_NAME = 'onglai.db';

export const E_INVOICE_PLATFORM_URL = 'https://www.einvoice.nat.gov.tw';
