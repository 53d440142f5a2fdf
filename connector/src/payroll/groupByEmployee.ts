/** Groups `items` by employee number, in order of first appearance. */
export function groupByEmployee<Item, Employee extends { employeeExternalId: string }>(
  items: Item[],
  getEmployee: (item: Item) => Employee,
): { employee: Employee; items: Item[] }[] {
  const groups = new Map<string, { employee: Employee; items: Item[] }>();
  for (const item of items) {
    const employee = getEmployee(item);
    const group = groups.get(employee.employeeExternalId) ?? { employee, items: [] };
    group.items.push(item);
    groups.set(employee.employeeExternalId, group);
  }
  return [...groups.values()];
}
