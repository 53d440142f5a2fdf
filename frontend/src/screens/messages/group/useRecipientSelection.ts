import type { Audience, RecipientCandidate } from '@shiftlark/domain/schemas/groupMessage';
import { useState } from 'react';

interface RecipientSelection {
  isSelected: (member: RecipientCandidate) => boolean;
  setSelected: (members: RecipientCandidate[], isSelected: boolean) => void;
}

/** The members of a location or date start selected. Each `audience` keeps its own changes. */
export function useRecipientSelection(audience: Audience): RecipientSelection {
  const [overrides, setOverrides] = useState<Record<string, boolean>>({});
  const audienceKey = JSON.stringify(audience);

  return {
    isSelected: ({ id }) => overrides[audienceKey + id] ?? audience.kind !== 'selection',
    setSelected(members, isSelected) {
      const changes = Object.fromEntries(members.map(({ id }) => [audienceKey + id, isSelected]));
      setOverrides((previous) => ({ ...previous, ...changes }));
    },
  };
}
