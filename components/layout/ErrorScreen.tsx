import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { translate } from '@/i18n/translate';
import { useServices } from '@/providers/ServicesProvider';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { system } = useServices();
  // An error in the first render would otherwise stay behind the splash screen.
  useEffect(() => system.hideSplashScreen(), [system]);

  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="alert"
          title={translate('common.renderError.title')}
          message={translate('common.renderError.message')}
        >
          <Button label={translate('common.tryAgain')} onPress={retry} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
