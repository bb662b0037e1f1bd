import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import { type GridOption, OptionCircle, OptionGrid } from '@/components/roles/OptionGrid';
import { ACCENT_NAMES } from '@/components/roles/roleColors';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getGlyphColor, getRoleShade, getTintColor } from '@/constants/colorUtils';
import { isRoleIconName, ROLE_ICONS, type RoleIconName } from '@/constants/icons';
import { ACCENT_COLORS } from '@/constants/theme';
import type { RoleFormValues, RoleInput } from '@/domain/schemas';
import { getFirstCharacter } from '@/domain/text';
import { useRoleColor } from '@/hooks/useRoleColor';
import { translate } from '@/i18n/translate';
import { useTheme } from '@/providers/ThemeProvider';

const NO_ICON = 'none';
const ROLE_ICON_NAMES = Object.keys(ROLE_ICONS) as RoleIconName[];

interface RoleFieldProps {
  control: Control<RoleFormValues, unknown, RoleInput>;
}

/** The palette, followed by `initialColor` when an import supplied one outside it. */
export function RoleColorField({
  control,
  initialColor,
}: RoleFieldProps & { initialColor: string }): ReactElement {
  const { scheme } = useTheme();
  const { field } = useController({ control, name: 'color' });
  const selectedColor = field.value.toUpperCase();
  const paletteChoices = ACCENT_NAMES.map((accent) => ({
    value: ACCENT_COLORS[accent].light,
    label: translate(`roles.colors.${accent}`),
  }));
  const initialChoice = {
    value: initialColor.toUpperCase(),
    label: translate('roles.colors.custom'),
  };

  const options = uniqBy([...paletteChoices, initialChoice], ({ value }) => value).map(
    (choice): GridOption => {
      const shade = getRoleShade(choice.value, scheme);
      const content = (
        <OptionCircle color={shade}>
          {choice.value === selectedColor && (
            <Icon name="checkBold" size={18} customColor={getGlyphColor(shade)} />
          )}
        </OptionCircle>
      );
      return { ...choice, content };
    },
  );

  return (
    <OptionGrid
      label={translate('roles.sheet.colorLabel')}
      options={options}
      value={selectedColor}
      ringColor={getRoleShade(selectedColor, scheme)}
      onChange={field.onChange}
    />
  );
}

export function RoleIconField({ control }: RoleFieldProps): ReactElement {
  const { colors } = useTheme();
  const { field } = useController({ control, name: 'icon' });
  const [name, color] = useWatch({ control, name: ['name', 'color'] });
  const shade = useRoleColor({ color });
  const storedIcon = field.value ?? undefined;
  const selectedIcon = isRoleIconName(storedIcon) ? storedIcon : NO_ICON;

  const options = ([NO_ICON, ...ROLE_ICON_NAMES] as const).map((icon): GridOption => {
    const isSelected = icon === selectedIcon;
    const content = (
      <OptionCircle color={isSelected ? getTintColor(shade) : colors.surfaceVariant}>
        {icon === NO_ICON ? (
          <Text variant="glyph">
            {getFirstCharacter(name.trim()) || translate('roles.sheet.sampleInitial')}
          </Text>
        ) : (
          <Icon name={icon} customColor={isSelected ? shade : colors.muted} />
        )}
      </OptionCircle>
    );
    return { value: icon, label: translate(`roles.icons.${icon}`), content };
  });

  return (
    <OptionGrid
      label={translate('roles.sheet.iconLabel')}
      options={options}
      value={selectedIcon}
      ringColor={shade}
      // react-hook-form reads `undefined` as the default value, so "no icon" is `null`.
      onChange={(icon) => field.onChange(icon === NO_ICON ? null : icon)}
    />
  );
}
