import * as z from 'zod/mini';

import type { Coordinate } from '../navigation/geodesy';
import { nameSchema, noteSchema } from '../text/textFields';

export const PIN_ICONS = ['generic', 'anchor', 'fuel', 'hazard', 'fish'] as const;
export type PinIcon = (typeof PIN_ICONS)[number];

export const pinFieldsSchema = z.object({
  name: nameSchema,
  note: noteSchema,
  icon: z.enum(PIN_ICONS),
});

/** What the user can edit. */
export type PinFields = z.infer<typeof pinFieldsSchema>;

export interface Pin extends PinFields, Coordinate {
  id: string;
  createdAtMs: number;
}
