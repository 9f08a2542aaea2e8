import type { TextFieldProps } from './TextField';

const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
} satisfies Partial<TextFieldProps>;

export const FIRST_NAME_INPUT_PROPS = {
  ...NAME_INPUT_PROPS,
  label: 'First name',
  autoComplete: 'given-name',
} satisfies TextFieldProps;

export const LAST_NAME_INPUT_PROPS = {
  ...NAME_INPUT_PROPS,
  label: 'Last name',
  autoComplete: 'family-name',
} satisfies TextFieldProps;

export const EMAIL_INPUT_PROPS = {
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'send',
} satisfies TextFieldProps;
