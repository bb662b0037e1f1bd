import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Touchable } from '@/components/ui/Touchable';

export interface GridOption {
  value: string;
  label: string;
  content: ReactNode;
}

interface OptionGridProps {
  label: string;
  options: GridOption[];
  value: string;
  /** The color of the ring around the selected option. */
  ringColor: string;
  onChange: (value: string) => void;
}

export function OptionCircle({
  color,
  children,
}: PropsWithChildren<{ color: string }>): ReactElement {
  return (
    <View
      className="h-9 w-9 items-center justify-center rounded-full"
      style={{ backgroundColor: color }}
    >
      {children}
    </View>
  );
}

/** A radio group of `OptionCircle`s in six columns. */
export function OptionGrid({
  label,
  options,
  value,
  ringColor,
  onChange,
}: OptionGridProps): ReactElement {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="-mx-2 flex-row flex-wrap">
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            // Just under a sixth, so that pixel rounding never wraps the last column.
            className="w-[16.6%] items-center"
            onPress={() => onChange(option.value)}
          >
            <View
              className="rounded-full border-2 p-0.5"
              style={{ borderColor: option.value === value ? ringColor : 'transparent' }}
            >
              {option.content}
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}
