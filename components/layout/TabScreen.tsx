import { useScrollToTop } from 'expo-router';
import { type PropsWithChildren, type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/ui/Text';

interface TabScreenProps extends PropsWithChildren {
  title: string;
  /** Shown above the title. */
  overline?: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
}

/** A scrolling tab with a large title. Children are spaced as cards. */
export function TabScreen({ title, overline, accessory, children }: TabScreenProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen>
      <ScrollView ref={scrollRef} contentContainerClassName="grow gap-3 px-4 pb-6 pt-3">
        <View className="min-h-touch flex-row flex-wrap content-center items-center justify-between gap-x-3 gap-y-1 pl-1">
          <View className="shrink">
            {overline !== undefined && (
              <Text variant="caption" color="muted">
                {overline}
              </Text>
            )}
            <Text role="heading" variant="display">
              {title}
            </Text>
          </View>
          {accessory}
        </View>
        {children}
      </ScrollView>
    </Screen>
  );
}
