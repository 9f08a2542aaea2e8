import type { TextFieldProps } from './TextField';

export const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
} satisfies Partial<TextFieldProps>;

export const EMAIL_INPUT_PROPS = {
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'send',
} satisfies TextFieldProps;
