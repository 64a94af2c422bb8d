import * as z from 'zod';

import { timestampSchema } from '@/domain/timestamp';
import { normalizeTypedCode } from '@/domain/typedText';

export const MAX_CARRIER_COUNT = 10;
export const MAX_CARRIER_LABEL_LENGTH = 20;

export const carrierCodeSchema = z
  .string()
  .overwrite(normalizeTypedCode)
  .regex(/^\/[0-9A-Z.+-]{7}$/);

export const carrierLabelSchema = z
  .string()
  .trim()
  .normalize()
  .min(1)
  .max(MAX_CARRIER_LABEL_LENGTH);

export const carrierSchema = z.object({
  id: z.uuid(),
  label: carrierLabelSchema,
  code: carrierCodeSchema,
  isDefault: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Carrier = z.infer<typeof carrierSchema>;
