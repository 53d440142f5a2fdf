import { pull } from 'es-toolkit/array/pull';
import get from 'es-toolkit/compat/get';
import set from 'es-toolkit/compat/set';
import type { z } from 'zod';

/** Zod's codes for a value, a discriminator or a record key that is not in its enum. */
const ENUM_ISSUE_CODES = ['invalid_value', 'invalid_union', 'invalid_key', 'unrecognized_keys'];

export function hasOnlyEnumIssues({ issues }: z.ZodError): boolean {
  return issues.every(({ code }) => ENUM_ISSUE_CODES.includes(code));
}

/**
 * Mutates `body`, a newer API's response. An unknown enum value becomes null where `schema` allows
 * null. Otherwise the innermost array element that contains the value is removed, if there is one.
 */
export function removeUnknownEnumValues(body: object, schema: z.ZodType): void {
  const listInvalidPaths = (): PropertyKey[][] =>
    schema.safeParse(body).error?.issues.map(({ path }) => path) ?? [];

  for (const path of listInvalidPaths()) set(body, path, null);

  // Every element is looked up before any is removed, because a removal shifts later indexes.
  const removals = listInvalidPaths().flatMap((path) => {
    const depth = path.map((key) => typeof key).lastIndexOf('number');
    if (depth < 1) return [];
    const array = get(body, path.slice(0, depth)) as unknown[];
    return { array, element: array[Number(path[depth])] };
  });
  for (const { array, element } of removals) pull(array, [element]);
}
