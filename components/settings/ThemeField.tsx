import type { ReactElement } from 'react';

import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { profileSchema } from '@/domain/schemas';
import { useActions, useAppState } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

export function ThemeField(): ReactElement {
  const { setTheme } = useActions();
  const theme = useAppState((state) => state.document.profile.theme);
  const label = translate('settings.theme.label');
  const segments = profileSchema.shape.theme.options.map((value) => ({
    value,
    label: translate(`settings.theme.${value}`),
  }));

  return (
    <Field label={label}>
      <SegmentedControl label={label} segments={segments} value={theme} onChange={setTheme} />
    </Field>
  );
}
