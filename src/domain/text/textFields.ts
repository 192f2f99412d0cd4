import * as z from 'zod/mini';

export const MAXIMUM_NAME_LENGTH = 40;
export const MAXIMUM_NOTE_LENGTH = 200;

/** Counts code points of the trimmed text, so that an emoji outside the BMP counts once. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

function createLengthCheck(maximumLength: number): z.core.$ZodCheck<string> {
  return z.refine<string>(
    (text) => countCharacters(text) <= maximumLength,
    `Use at most ${maximumLength} characters.`,
  );
}

/** The name of a pin or a trip. Parsing trims it. */
export const nameSchema = z
  .string()
  .check(z.trim(), z.minLength(1, 'Enter a name.'), createLengthCheck(MAXIMUM_NAME_LENGTH));

export const noteSchema = z.string().check(z.trim(), createLengthCheck(MAXIMUM_NOTE_LENGTH));

/** The message to show beside the field, or null if `text` is valid. */
export function getTextError(schema: z.ZodMiniType<string>, text: string): string | null {
  return schema.safeParse(text).error?.issues[0]?.message ?? null;
}
