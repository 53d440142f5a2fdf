const IDENTIFIER_INPUT = {
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
} as const;

export const BUSINESS_CODE_FIELD = {
  ...IDENTIFIER_INPUT,
  name: 'businessCode',
  label: 'Business code',
  icon: 'storefront-outline',
  autoCapitalize: 'characters',
  autoComplete: 'off',
} as const;

export const USERNAME_FIELD = {
  ...IDENTIFIER_INPUT,
  name: 'username',
  label: 'E-mail or employee number',
  icon: 'account-outline',
  autoCapitalize: 'none',
  autoComplete: 'username',
  inputMode: 'email',
} as const;
