import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { translate } from '@/i18n/translate';

interface ContinueButtonProps {
  isSkipping: boolean;
  onPress: () => Promise<void>;
}

/** The footer of an optional step: "Skip for now" until the user has entered something. */
export function ContinueButton({ isSkipping, onPress }: ContinueButtonProps): ReactElement {
  return (
    <Button
      variant={isSkipping ? 'secondary' : 'primary'}
      label={translate(isSkipping ? 'onboarding.skip' : 'common.continue')}
      onPress={onPress}
    />
  );
}
