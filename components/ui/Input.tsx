import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { clsx } from 'clsx';
import { cssInterop } from 'nativewind';
import { type ReactElement, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { FONT_FAMILIES, TYPE_SCALE } from '@/constants/typography';
import { useTheme } from '@/providers/ThemeProvider';

const SheetTextInput = cssInterop(BottomSheetTextInput, { className: 'style' });

export interface InputProps extends TextInputProps {
  'aria-label': string;
  ref?: (input: unknown) => void;
  variant?: 'input' | 'quote';
  isInvalid?: boolean;
  /** Set for an input on a card or dialog. An input in a sheet detects this itself. */
  isOnSurface?: boolean;
}

export function Input({
  variant = 'input',
  isInvalid = false,
  isOnSurface = false,
  className,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Component = isInSheet ? SheetTextInput : TextInput;
  const validBorder = isFocused ? 'border-primary' : 'border-border';

  return (
    <Component
      keyboardAppearance={scheme}
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={TYPE_SCALE[variant].maxScale}
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      onFocus={() => setIsFocused(true)}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      className={clsx(
        `text-${variant} rounded-input border-[1.5px] px-3.5 py-3 outline-none`,
        // The height limit makes long text scroll inside, keeping the caret above the keyboard.
        inputProps.multiline ? 'max-h-44 min-h-20' : 'min-h-12',
        isInSheet || isOnSurface ? 'bg-surfaceVariant' : 'bg-surface',
        isInvalid ? 'border-danger' : validBorder,
        className,
      )}
      style={{
        color: colors.text,
        fontFamily: FONT_FAMILIES[TYPE_SCALE[variant].font],
      }}
      {...inputProps}
    />
  );
}
