import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/ui/PillButton';
import { ROLE_SUGGESTIONS } from '@/constants/roleSuggestions';
import { findRole } from '@/domain/lookups';
import { getRecentGoals } from '@/domain/planning';
import type { GoalInput, Role } from '@/domain/schemas';
import { isEqualIgnoringCase } from '@/domain/text';
import { useDocument } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

const EXAMPLE_KEYS = ['first', 'second', 'third'] as const;

export type GoalSuggestion = Pick<GoalInput, 'title'> & Partial<GoalInput>;

/** Matches a suggested role by its name or, once renamed, by its icon. */
function getExampleTitles(role: Role | undefined): string[] {
  const suggestion =
    ROLE_SUGGESTIONS.find(({ icon }) =>
      isEqualIgnoringCase(translate(`roles.suggestions.${icon}`), role?.name ?? ''),
    ) ?? ROLE_SUGGESTIONS.find(({ icon }) => icon === role?.icon);
  if (!suggestion) return [];
  return EXAMPLE_KEYS.map((key) => translate(`goals.examples.${suggestion.icon}.${key}`));
}

interface GoalSuggestionsProps {
  roleId: string;
  /** Titles that the role already has in the week. */
  excludedTitles: string[];
  onSelect: (suggestion: GoalSuggestion) => void;
}

/** The role's recent goals, or examples when it has none. */
export function GoalSuggestions({
  roleId,
  excludedTitles,
  onSelect,
}: GoalSuggestionsProps): ReactElement | null {
  const document = useDocument();
  const recentGoals = getRecentGoals(document, roleId, excludedTitles);
  const hasRecentGoals = recentGoals.length > 0;
  const suggestions: GoalSuggestion[] = hasRecentGoals
    ? recentGoals
    : getExampleTitles(findRole(document, roleId))
        .filter((title) => !excludedTitles.includes(title))
        .map((title) => ({ title }));
  if (suggestions.length === 0) return null;

  return (
    <View
      role="group"
      aria-label={translate(
        hasRecentGoals ? 'goals.recentSuggestions' : 'goals.exampleSuggestions',
      )}
      className="-my-2 flex-row flex-wrap gap-x-2"
    >
      {suggestions.map((suggestion) => (
        <PillButton
          key={suggestion.title}
          icon={hasRecentGoals ? 'history' : 'tip'}
          label={suggestion.title}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </View>
  );
}
