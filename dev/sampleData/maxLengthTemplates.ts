import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

import { ROLE_TEMPLATES, type RoleTemplate } from '@/dev/sampleData/roleTemplates';
import { TEXT_TEMPLATES, type TextTemplates } from '@/dev/sampleData/textTemplates';
import {
  MAX_GOAL_NOTE_LENGTH,
  MAX_GOAL_TITLE_LENGTH,
  MAX_GOALS_PER_ROLE,
  MAX_REFLECTION_LENGTH,
  MAX_ROLE_NAME_LENGTH,
  MAX_STATEMENT_LENGTH,
} from '@/domain/limits';

const PADDINGS = [
  ' and everything else that matters to me this year',
  ' Семья 👨‍👩‍👧‍👦 100% {{done}} %{x}',
  ' 読書 📚 毎日少しずつ続けて家族との時間を大切にする',
  // No break opportunity, in the widest Latin letter.
  'W',
];

/** Extends `text` to exactly `length` graphemes. The final period survives trimming. */
function padText(text: string, length: number, paddingIndex: number): string {
  const padding = PADDINGS[paddingIndex % PADDINGS.length] ?? '';
  const repeatCount = Math.ceil(length / countGraphemes(padding));
  const graphemes = [...splitGraphemes(text + padding.repeat(repeatCount))];
  return `${graphemes.slice(0, length - 1).join('')}.`;
}

export function createMaxLengthRoles(): RoleTemplate[] {
  return ROLE_TEMPLATES.map((template, roleIndex) => ({
    ...template,
    role: {
      ...template.role,
      name: padText(template.role.name, MAX_ROLE_NAME_LENGTH, roleIndex),
      description: padText(template.role.name, MAX_GOAL_NOTE_LENGTH, roleIndex),
    },
    currentGoalCount: MAX_GOALS_PER_ROLE,
    goals: template.goals.map((goal, goalIndex) => ({
      ...goal,
      title: padText(goal.title, MAX_GOAL_TITLE_LENGTH, roleIndex + goalIndex),
      note: padText(goal.title, MAX_GOAL_NOTE_LENGTH, roleIndex + goalIndex),
    })),
  }));
}

export function createMaxLengthTexts(): TextTemplates {
  const { statements, wentWell, toChange } = TEXT_TEMPLATES;
  return {
    // Without periods the first sentence, which Today shows, is the whole statement.
    statements: statements.map((text, index) =>
      padText(text.replaceAll('.', ','), MAX_STATEMENT_LENGTH, index),
    ),
    wentWell: wentWell.map((text, index) => padText(text, MAX_REFLECTION_LENGTH, index)),
    toChange: toChange.map((text, index) => padText(text, MAX_REFLECTION_LENGTH, index)),
  };
}
