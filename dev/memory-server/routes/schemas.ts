import {z} from 'zod';

export const dateSchema = z.iso.date();
export const emailSchema = z.string().trim().toLowerCase();
export const typeSchema = z.enum(['income', 'expense']);
export const statusSchema = z.enum([
  'draft',
  'pending',
  'approved',
  'rejected',
  'deleted',
]);

/** A description, note or reason. Blank text is stored as null. */
export const noteSchema = z
  .string()
  .trim()
  .refine(text => Array.from(text).length <= 500)
  .transform(text => text || null)
  .nullish();

export const lookupSchema = z.object({
  ids: z
    .string()
    .transform(text => text.split(','))
    .pipe(z.array(z.guid()).max(100)),
});
