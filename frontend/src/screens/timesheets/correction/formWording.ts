export const EMPLOYEE_WORDING = {
  noBreakLabel: 'I worked through my break',
  noWorkLabel: 'I did not work',
  reasonHint: 'Your manager sees this, with the original times.',
  clockOffNotice: 'Sending this also clocks you off, so you can clock on again straight away.',
  submitLabel: 'Send to manager',
  savedMessage: 'Saved for a manager to review.',
};

export const MANAGER_WORDING: typeof EMPLOYEE_WORDING = {
  noBreakLabel: 'Worked through the break',
  noWorkLabel: 'Did not work',
  reasonHint: 'The change applies at once. The employee sees this reason and your name.',
  clockOffNotice: 'This employee is still clocked on. Saving this also clocks them off.',
  submitLabel: 'Save correction',
  savedMessage: 'Timesheet corrected.',
};
