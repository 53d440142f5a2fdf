export const EMPLOYEE_FORM_LABELS = {
  noBreakLabel: 'I worked through my break',
  noWorkLabel: 'I did not work',
  reasonHint: 'Your manager sees this, with the original times.',
  clockOffNotice: 'Sending this also clocks you off, so you can clock on again straight away.',
  startOnlyNotice: 'Only your start time changes. You stay clocked on.',
  finishedLabel: 'I have finished work',
  stillWorkingLabel: 'I am still at work',
  employmentEndNotice: 'This day is after your employment ended.',
  submitLabel: 'Send to manager',
};

export const MANAGER_FORM_LABELS: typeof EMPLOYEE_FORM_LABELS = {
  noBreakLabel: 'Worked through the break',
  noWorkLabel: 'Did not work',
  reasonHint: 'The change applies at once. The employee sees this reason and your name.',
  clockOffNotice: 'This employee is still clocked on. Saving this also clocks them off.',
  startOnlyNotice: 'Only the start time changes. This employee stays clocked on.',
  finishedLabel: 'Has finished work',
  stillWorkingLabel: 'Is still at work',
  employmentEndNotice: 'This day is after this person’s employment ended.',
  submitLabel: 'Save correction',
};
