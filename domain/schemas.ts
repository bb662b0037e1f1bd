import * as z from 'zod';

import {
  colorSchema,
  createIdRecordSchema,
  createOptionalSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  integerSchema,
  localDateSchema,
  localTimeSchema,
  timestampSchema,
  weekdaySchema,
  weekStartDateSchema,
} from '@/domain/fieldSchemas';
import {
  MAX_COMPLETIONS_PER_GOAL,
  MAX_GOAL_NOTE_LENGTH,
  MAX_GOAL_TITLE_LENGTH,
  MAX_REFLECTION_LENGTH,
  MAX_ROLE_NAME_LENGTH,
  MAX_STATEMENT_LENGTH,
  ONBOARDING_STEP_COUNT,
  REVIEW_STEP_COUNT,
} from '@/domain/limits';

export const SCHEMA_VERSION = 1;

const weekStartSchema = z.enum(['mon', 'sun']);

export const profileSchema = z.object({
  onboardingStep: integerSchema.min(0).max(ONBOARDING_STEP_COUNT),
  onboardingDone: z.boolean(),
  /** The latest choice. `weekStartChanges` holds what applied to earlier weeks. */
  weekStart: weekStartSchema,
  weekStartChanges: createOptionalSchema(
    z.array(z.object({ effectiveDate: weekStartDateSchema, previousWeekStart: weekStartSchema })),
  ),
  theme: z.enum(['system', 'light', 'dark']),
  createdAt: timestampSchema,
});

export const statementInputSchema = z.object({
  text: createRequiredTextSchema(MAX_STATEMENT_LENGTH),
});

export const statementSchema = z.object({
  id: idSchema,
  text: createTextSchema(MAX_STATEMENT_LENGTH),
  createdAt: timestampSchema,
  isCurrent: z.boolean(),
});

export const roleInputSchema = z.object({
  name: createRequiredTextSchema(MAX_ROLE_NAME_LENGTH),
  color: colorSchema,
  icon: createOptionalSchema(z.string()),
  description: createOptionalSchema(z.string().trim()),
});

export const roleSchema = z.object({
  id: idSchema,
  ...roleInputSchema.shape,
  order: integerSchema,
  archived: z.boolean(),
  createdAt: timestampSchema,
});

export const goalInputSchema = z.object({
  roleId: idSchema,
  title: createRequiredTextSchema(MAX_GOAL_TITLE_LENGTH),
  note: createOptionalSchema(createTextSchema(MAX_GOAL_NOTE_LENGTH)),
  targetCount: integerSchema.min(1).max(MAX_COMPLETIONS_PER_GOAL),
  plannedDays: createOptionalSchema(z.array(weekdaySchema)),
});

const newGoalSchema = goalInputSchema.extend({ copiedFromId: createOptionalSchema(idSchema) });
const reviewOutcomeSchema = z.enum(['done', 'partial', 'dropped']);

export const goalSchema = z.object({
  id: idSchema,
  ...newGoalSchema.shape,
  weekStartDate: weekStartDateSchema,
  outcome: z.enum(['open', ...reviewOutcomeSchema.options]),
  createdAt: timestampSchema,
});

export const completionSchema = z.object({
  id: idSchema,
  goalId: idSchema,
  date: localDateSchema,
  createdAt: timestampSchema,
});

export const reflectionInputSchema = z.object({
  wentWell: createTextSchema(MAX_REFLECTION_LENGTH),
  toChange: createTextSchema(MAX_REFLECTION_LENGTH),
});

export const reviewSchema = z.object({
  id: idSchema,
  weekStartDate: weekStartDateSchema,
  ...reflectionInputSchema.shape,
  completionPct: integerSchema.min(0).max(100),
  completedAt: timestampSchema,
});

export const reviewDraftSchema = z.object({
  weekStartDate: weekStartDateSchema,
  stepIndex: integerSchema.min(0).max(REVIEW_STEP_COUNT - 1),
  /** Explicit choices by goal id. */
  outcomes: createIdRecordSchema(reviewOutcomeSchema),
  // A draft keeps reflections as typed; the length limit applies when the review is saved.
  wentWell: z.string(),
  toChange: z.string(),
  newGoals: z.array(newGoalSchema),
});

export const reminderSettingsSchema = z.object({
  morningOn: z.boolean(),
  morningTime: localTimeSchema,
  reviewOn: z.boolean(),
  reviewDay: weekdaySchema,
  reviewTime: localTimeSchema,
  scheduledIds: z.array(z.string()),
});

const milestoneSchema = z.object({
  key: z.string(),
  earnedAt: createOptionalSchema(timestampSchema),
  shown: z.boolean(),
});

/** State that belongs to one device: never exported, and kept across an import. */
export const deviceStateSchema = z.object({
  backupDirectory: z.object({ uri: z.string(), name: z.string() }).optional(),
  /** Names of the automatic backups that the app wrote to `backupDirectory`, oldest first. */
  automaticBackupFileNames: z.array(z.string()).optional(),
  automaticBackupSucceededAt: timestampSchema.optional(),
  automaticBackupFailedAt: timestampSchema.optional(),
  exportOfferedAt: timestampSchema.optional(),
});

export const documentSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  profile: profileSchema,
  statements: z.array(statementSchema),
  roles: z.array(roleSchema),
  goals: z.array(goalSchema),
  reviews: z.array(reviewSchema),
  reviewDrafts: z.array(reviewDraftSchema),
  reminders: reminderSettingsSchema,
  milestones: z.array(milestoneSchema),
  deviceState: deviceStateSchema,
  completions: z.array(completionSchema),
});

export type AppDocument = z.output<typeof documentSchema>;
export type Profile = z.output<typeof profileSchema>;
export type WeekStart = Profile['weekStart'];
export type ThemePreference = Profile['theme'];
export type Statement = z.output<typeof statementSchema>;
export type StatementInput = z.output<typeof statementInputSchema>;
export type Role = z.output<typeof roleSchema>;
export type RoleInput = z.output<typeof roleInputSchema>;
export type RoleFormValues = z.input<typeof roleInputSchema>;
export type Goal = z.output<typeof goalSchema>;
export type GoalInput = z.output<typeof goalInputSchema>;
export type GoalFormValues = z.input<typeof goalInputSchema>;
export type NewGoal = z.output<typeof newGoalSchema>;
export type Completion = z.output<typeof completionSchema>;
export type Review = z.output<typeof reviewSchema>;
export type ReviewDraft = z.output<typeof reviewDraftSchema>;
export type ReviewOutcome = z.output<typeof reviewOutcomeSchema>;
export type ReminderSettings = z.output<typeof reminderSettingsSchema>;
export type DeviceState = z.output<typeof deviceStateSchema>;
