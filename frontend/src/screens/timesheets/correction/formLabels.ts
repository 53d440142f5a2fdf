export const EMPLOYEE_FORM_LABELS = {
  noBreakLabel: 'I worked through my break',
  noWorkLabel: 'I did not work',
  reasonHint: 'Your manager sees this, with the original times.',
  clockOffNotice: 'Sending this also clocks you off, so you can clock on again straight away.',
  submitLabel: 'Send to manager',
};

export const MANAGER_FORM_LABELS: typeof EMPLOYEE_FORM_LABELS = {
  noBreakLabel: 'Worked through the break',
  noWorkLabel: 'Did not work',
  reasonHint: 'The change applies at once. The employee sees this reason and your name.',
  clockOffNotice: 'This employee is still clocked on. Saving this also clocks them off.',
  submitLabel: 'Save correction',
};
