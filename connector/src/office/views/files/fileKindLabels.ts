import type { FileFormat } from '../../../inbox/FileFormat';
import type { Choice } from '../components/fields';

const LABELS_BY_PREFIX: Record<string, Omit<Choice, 'value'>> = {
  employees: { label: 'Staff list', hint: 'Numbers, names and contact details' },
  sites: { label: 'Work sites', hint: 'Where each location is on the map' },
  roster: { label: 'Roster', hint: 'A list of shifts, or a grid of people and days' },
  leave: { label: 'Leave', hint: 'Approved leave and unavailable times' },
  balances: { label: 'Leave balances', hint: 'Hours owing for each type of leave' },
  payslips: { label: 'Pay slips', hint: 'A pay run, by line or by person' },
  requests: { label: 'Answers to requests', hint: 'A requests file from the outbox' },
};

export function getKindChoice({ prefix }: FileFormat): Choice {
  return { value: prefix, label: prefix, ...LABELS_BY_PREFIX[prefix] };
}
