import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAppState } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

export function NotFoundScreen(): ReactElement {
  const isOnboarded = useAppState((state) => state.document.profile.onboardingDone);
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="purpose"
          title={translate('common.notFound.title')}
          message={translate('common.notFound.message')}
        >
          <Button
            label={translate(isOnboarded ? 'common.notFound.action' : 'common.continue')}
            onPress={() => router.dismissTo(isOnboarded ? '/' : '/onboarding')}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
