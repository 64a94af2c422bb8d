import * as z from 'zod';

import { timestampSchema } from './timestamp';
import { translatedTextSchema } from './translatedText';

export const NEWS_CATEGORIES = ['labor', 'events', 'general'] as const;

export type NewsCategory = (typeof NEWS_CATEGORIES)[number];

/** Android resolves a URL only when its scheme is lowercase. */
const webUrlSchema = z
  .string()
  .regex(/^https?:\/\/[^\s/]\S*$/i)
  .transform((url) => url.replace(/^https?/i, (scheme) => scheme.toLowerCase()));

/** Parses a server response and its own output. Unknown enum values get a neutral fallback. */
export const newsItemSchema = z.object({
  id: z.string(),
  category: z.enum(NEWS_CATEGORIES).catch('general'),
  title: translatedTextSchema,
  body: translatedTextSchema,
  publishedAt: timestampSchema,
  sourceName: z.string(),
  /** Empty unless it is an http(s) URL: any other scheme could launch another app. */
  sourceUrl: webUrlSchema.catch(''),
});

export type NewsItem = z.infer<typeof newsItemSchema>;

export function listNewsSearchFields({ title, body }: NewsItem): string[] {
  return [...Object.values(title), ...Object.values(body)];
}

export function splitIntoParagraphs(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim())
    .filter(Boolean);
}
