import { CellError } from './CellError';

function normalizeNumber(employeeNumber: string): string {
  return employeeNumber.toLowerCase().replace(/^0+/, '');
}

/** The employee numbers that a file may refer to. */
export class EmployeeNumbers {
  private readonly publishedNumbers = new Set<string>();
  private readonly numbersByNormalizedNumber = new Map<string, Set<string>>();

  /** `isPublished` is false in a dry run, where later files may still refer to the numbers. */
  addNumbers(employeeNumbers: string[], { isPublished }: { isPublished: boolean }): void {
    for (const employeeNumber of employeeNumbers) {
      if (isPublished) this.publishedNumbers.add(employeeNumber);
      const similarNumbers = new Set([...this.listSimilarNumbers(employeeNumber), employeeNumber]);
      this.numbersByNormalizedNumber.set(normalizeNumber(employeeNumber), similarNumbers);
    }
  }

  isPublished(employeeNumber: string): boolean {
    return this.publishedNumbers.has(employeeNumber);
  }

  /** Returns the known numbers that equal `text` apart from letter case and leading zeros. */
  listSimilarNumbers(text: string): string[] {
    return [...(this.numbersByNormalizedNumber.get(normalizeNumber(text)) ?? [])];
  }

  /** Ignores letter case, as sign-in does. */
  findNumber(text: string): string | undefined {
    const matches = this.listSimilarNumbers(text).filter(
      (candidate) => candidate.toLowerCase() === text.toLowerCase(),
    );
    return matches.length === 1 ? matches[0] : matches.find((candidate) => candidate === text);
  }
}

export function parseEmployeeNumber(
  text: string,
  { employeeNumbers }: { employeeNumbers: EmployeeNumbers },
): string {
  const employeeNumber = employeeNumbers.findNumber(text);
  if (employeeNumber !== undefined) return employeeNumber;

  const [similarNumber] = employeeNumbers.listSimilarNumbers(text);
  const advice = similarNumber
    ? `If you mean ${similarNumber}, write it exactly so`
    : 'Check it, or add the person to an employees file';
  throw new CellError(`is not an employee number that Shiftlark knows. ${advice}`);
}
