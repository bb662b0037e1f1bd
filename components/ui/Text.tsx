import { clsx } from 'clsx';
import type { ReactElement, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { FONT_FAMILIES, type FontName, type TextVariant, TYPE_SCALE } from '@/constants/typography';
import { useTheme } from '@/providers/ThemeProvider';

interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  color?: ColorToken;
  /** Overrides the variant's weight. */
  font?: FontName;
  /** Uses tabular figures, so that a changing count keeps its width. */
  isNumeric?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  font,
  isNumeric = false,
  className,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const token = TYPE_SCALE[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={token.maxScale}
      className={clsx(
        `text-${variant}`,
        // A long word may break to fit its row, but a figure stays whole.
        !isNumeric && 'min-w-0',
        variant === 'display' && 'tracking-[-0.6px]',
        className,
      )}
      style={[
        { color: colors[color], fontFamily: FONT_FAMILIES[font ?? token.font] },
        isNumeric && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
