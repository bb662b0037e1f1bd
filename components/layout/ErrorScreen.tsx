import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { EraseRow } from '@/components/backup/EraseRow';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { RestoreSection } from '@/components/recovery/RestoreSection';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useActions } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';
import { useServices } from '@/providers/ServicesProvider';

/** Replaces a screen that threw while rendering. The document stays loaded and exportable. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { system } = useServices();
  const { shareExport } = useActions();
  const [isExpanded, setIsExpanded] = useState(false);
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
          <Button
            variant="secondary"
            label={translate('backup.export.title')}
            onPress={shareExport}
          />
          {!isExpanded && (
            <Button
              variant="ghost"
              label={translate('common.renderError.moreOptions')}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </EmptyState>
        {isExpanded && (
          <>
            <RestoreSection />
            <Card>
              <EraseRow />
            </Card>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
