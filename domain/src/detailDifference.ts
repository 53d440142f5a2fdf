import { pick } from 'es-toolkit/object';

import { DETAIL_FIELD_NAMES, type DetailChange, type DetailFields } from './schemas/detailChange';

/** Returns the new and old values of the fields that differ, or null when none does. Null equals empty. */
export function findDetailDifference(
  currentFields: DetailFields,
  proposedFields: Partial<DetailFields>,
): Pick<DetailChange, 'fields' | 'previousFields'> | null {
  const changedNames = DETAIL_FIELD_NAMES.filter(
    (name) =>
      proposedFields[name] !== undefined &&
      (proposedFields[name] ?? '') !== (currentFields[name] ?? ''),
  );
  if (changedNames.length === 0) return null;
  return {
    fields: pick(proposedFields, changedNames),
    previousFields: pick(currentFields, changedNames),
  };
}
