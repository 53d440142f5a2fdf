import { z } from 'zod';

/** Money, hours and rates are strings, because a JSON number is a binary float. */
export const decimalSchema = z.string().regex(/^-?\d{1,15}(\.\d{1,15})?$/, {
  error: 'must be a decimal string, such as "1680.00"',
  abort: true,
});
