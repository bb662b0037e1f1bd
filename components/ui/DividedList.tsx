import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}

/** Renders a divider between its children. */
export function DividedList({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </>
  );
}
