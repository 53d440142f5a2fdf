import { MAX_PUBLISH_ROW_COUNT } from '@shiftlark/domain/schemas/common';
import type { ErrorDetail } from '@shiftlark/domain/schemas/error';

import { MAX_BODY_DEPTH } from './limits';

/**
 * Finds a list or a nesting that no route accepts. zod checks a list's length only after all of its
 * items, which would take seconds for a body of millions of invalid ones.
 */
export function findOversizedValue(
  value: unknown,
  path: ErrorDetail['path'] = [],
): ErrorDetail | null {
  if (typeof value !== 'object' || value === null) return null;
  if (path.length >= MAX_BODY_DEPTH)
    return { path, message: `must be nested at most ${MAX_BODY_DEPTH} levels deep` };
  if (Array.isArray(value) && value.length > MAX_PUBLISH_ROW_COUNT) {
    return { path, message: `must have at most ${MAX_PUBLISH_ROW_COUNT} items` };
  }

  for (const [key, child] of Array.isArray(value) ? value.entries() : Object.entries(value)) {
    const detail = findOversizedValue(child, [...path, key]);
    if (detail) return detail;
  }
  return null;
}
