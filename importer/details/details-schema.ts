import { z } from 'zod';

// A card has to fit in a deck's document, and within the Wishlist's rule.
const CREDIT_LENGTH = 500;
const RATING = 'must be a number from 1 to 5';
// Also the end of a place's address on openstreetmap.org.
const PROVIDER_ID = /^(?:https?:\S+\/)?([a-z]+)\s*[/ -]\s*(-?[a-z0-9][\w-]*)\/?(?:[#?]\S*)?$/;
// 1234, or 1,234 with any mark between the thousands, or a spreadsheet's 1234.00.
const WHOLE_NUMBER = /^(\d+|\d{1,3}(?:[.,'’\s]\d{3})+)(?:[.,]00?)?$/;
const PRICE_DIGIT = /^[1-4](?:[.,]0+)?$/;
const PRICE_SIGNS = /^(\p{Sc})\1{0,3}$/u;

// A Japanese keyboard types digits in a wide form of their own.
const figure = z.string().normalize('NFKC');
const oneLine = z.string().transform((cell) => cell.replace(/\s+/g, ' '));

/** One row of a details sheet, from the text of its filled cells. */
export const detailsSchema = z
  .object({
    id: z
      .string('is missing')
      .toLowerCase()
      .regex(PROVIDER_ID, 'must look like node/123')
      .transform((cell) => cell.replace(PROVIDER_ID, '$1/$2')),
    rating: figure
      .transform((cell) => Number(cell.replace(',', '.')))
      .pipe(z.number(RATING).min(1, RATING).max(5, RATING))
      .optional(),
    rating_count: figure
      .regex(WHOLE_NUMBER, 'must be a whole number')
      .transform((cell) => Number(cell.replace(WHOLE_NUMBER, '$1').replace(/\D/g, '')))
      .optional(),
    price: figure
      .refine(
        (cell) => PRICE_DIGIT.test(cell) || PRICE_SIGNS.test(cell),
        'must be 1 to 4, or $ to $$$$',
      )
      .transform((cell) => (PRICE_DIGIT.test(cell) ? parseInt(cell, 10) : cell.length))
      .optional(),
    // Each line of a cell is a rule of its own.
    hours: z
      .string()
      .transform((cell) => cell.replace(/;?\s*\n/g, '; '))
      .pipe(oneLine)
      .optional(),
    photos: z.string().optional(),
    photo_credit: oneLine
      .pipe(z.string().max(CREDIT_LENGTH, `must be ${CREDIT_LENGTH} characters or fewer`))
      .optional(),
  })
  .refine((row) => !row.rating_count || row.rating !== undefined, {
    path: ['rating_count'],
    error: 'needs a rating beside it',
  });

export type Details = z.infer<typeof detailsSchema>;
