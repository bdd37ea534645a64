// Keyboard and autofill settings for the fields that accounts are made of.
const exact = { autoCapitalize: 'none', autoCorrect: false } as const;

export const emailField = {
  name: 'email',
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  ...exact,
} as const;

export const nameField = {
  name: 'name',
  label: 'Your name',
  autoComplete: 'name',
  autoCapitalize: 'words',
} as const;

export const newPasswordField = {
  name: 'password',
  hint: 'At least 8 characters',
  autoComplete: 'new-password',
} as const;

export const addressField = { name: 'address', inputMode: 'url', ...exact } as const;
