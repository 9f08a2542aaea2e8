import type { TextFieldProps } from '@/components/ui/TextField';

export const EMAIL_INPUT_PROPS = {
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'send',
} satisfies TextFieldProps;
