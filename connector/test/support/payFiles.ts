import { listItems } from '../../../backend/test/support/listItems';

export function buildPayFile(lines, lineHeader = 'Category,Label,Amount') {
  return [
    `Employee number,Period start,Period end,Pay date,${lineHeader}`,
    ...lines.map((line) => `1001,22/2/27,7/3/27,10/3/27,${line}`),
  ];
}

export function listPaySlips(employee) {
  return listItems(employee, '/payslips');
}
