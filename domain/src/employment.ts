/** `employmentEndDate` is the last business date of employment, or null while it continues. */
export function isEmployedOn(
  employee: { employmentEndDate: string | null },
  date: string,
): boolean {
  return employee.employmentEndDate === null || date <= employee.employmentEndDate;
}
