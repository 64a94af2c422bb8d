import * as z from 'zod';

import { LANGUAGES } from './language';

export const settingsSchema = z.object({
  /** `null` until the user confirms a language on the first run. */
  language: z.enum(LANGUAGES).nullable().catch(null),
  drawReminder: z.boolean(),
  dealAlerts: z.boolean(),
  newsAlerts: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  language: null,
  drawReminder: true,
  dealAlerts: false,
  newsAlerts: false,
};
