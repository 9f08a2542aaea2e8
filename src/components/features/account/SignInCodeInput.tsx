import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '@/lib/signInCode';

type SignInCodeInputProps = { code: string; isInvalid: boolean; onChange: (code: string) => void };

/** Draws one box for each digit under a single input, so that paste and autofill work. */
export function SignInCodeInput({ code, isInvalid, onChange }: SignInCodeInputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);

  function getBorderClass(index: number): string {
    if (isInvalid) return 'border-dangerText';
    return isFocused && index === code.length ? 'border-primary' : 'border-border';
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={clsx(
              'min-h-[60px] flex-1 items-center justify-center rounded-control border-2 bg-surface',
              getBorderClass(index),
            )}
          >
            <Text variant="display" isTabular>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      {/* iOS sends no touches to a view whose opacity is 0.01 or less. */}
      <TextInput
        aria-label="Sign-in code"
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        value={code}
        onChangeText={(text) => onChange(extractSignInCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="absolute h-full w-full text-[16px] text-transparent opacity-[0.02] outline-none"
      />
    </View>
  );
}
