import { getTextError, nameSchema, noteSchema } from './textFields';

it('requires a name that is not only spaces', () => {
  expect(getTextError(nameSchema, '   ')).toBe('Enter a name.');
});

it('trims a name before the length check', () => {
  expect(nameSchema.parse(`  ${'a'.repeat(40)}  `)).toBe('a'.repeat(40));
});

it('refuses a name of 41 characters', () => {
  expect(getTextError(nameSchema, 'a'.repeat(41))).toBe('Use at most 40 characters.');
});

it('counts an emoji as one character', () => {
  expect(getTextError(nameSchema, '🐟'.repeat(40))).toBeNull();
});

it.each([0, 200])('accepts a note of %d characters', (length) => {
  expect(getTextError(noteSchema, 'a'.repeat(length))).toBeNull();
});

it('refuses a note of 201 characters', () => {
  expect(getTextError(noteSchema, 'a'.repeat(201))).toBe('Use at most 200 characters.');
});
