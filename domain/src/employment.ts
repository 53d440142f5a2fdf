/** `employmentEndDate` is the last business date of employment, or null for ongoing employment. */
export function isEmployedOn(
  employee: { employmentEndDate: string | null },
  date: string,
): boolean {
  return employee.employmentEndDate === null || date <= employee.employmentEndDate;
}
