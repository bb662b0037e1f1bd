import type { GoalInput, RoleInput } from '@/domain/schemas';

export type GoalTemplate = Omit<GoalInput, 'roleId'>;

export interface RoleTemplate {
  role: RoleInput;
  /** Past weeks draw one or two at random. The current week takes the first ones. */
  goals: GoalTemplate[];
  currentGoalCount: number;
  /** Fraction of the target reached in the weeks that role health covers. */
  recentCompletionRate: number;
  /** When set, the role is archived and has no goals in this many of the latest weeks. */
  archivedWeekCount?: number;
}

export const PARENT: RoleTemplate = {
  role: { name: 'Parent', color: '#DB2777', icon: 'parent', description: 'Patient and playful.' },
  currentGoalCount: 1,
  recentCompletionRate: 0.9,
  goals: [
    { title: 'Read a bedtime story', targetCount: 5, note: 'Maya picks the book.' },
    { title: 'Breakfast together', targetCount: 7 },
    { title: 'Play for twenty minutes', targetCount: 6 },
    { title: 'Bike ride with the kids', targetCount: 1, plannedDays: [6] },
    { title: 'Walk to school', targetCount: 3 },
    { title: 'Bake something together', targetCount: 1 },
  ],
};

export const SELF: RoleTemplate = {
  role: {
    name: 'Self',
    color: '#059669',
    icon: 'self',
    description: 'A strong body and a quiet mind.',
  },
  currentGoalCount: 2,
  recentCompletionRate: 0.55,
  goals: [
    { title: 'Stretch for ten minutes', targetCount: 6 },
    { title: 'Run before work', targetCount: 3, plannedDays: [1, 3, 5], note: 'The river loop.' },
    { title: 'Lights out by eleven', targetCount: 7 },
    { title: 'Walk after lunch', targetCount: 5 },
    { title: 'Swim', targetCount: 2, plannedDays: [2, 6] },
    { title: 'A slow morning offline', targetCount: 1 },
  ],
};

export const PROFESSIONAL: RoleTemplate = {
  role: {
    name: 'Professional',
    color: '#2563EB',
    icon: 'professional',
    description: 'Careful work that helps the team.',
  },
  currentGoalCount: 2,
  recentCompletionRate: 0.85,
  goals: [
    { title: 'Two hours of deep work', targetCount: 4, note: 'Before opening email.' },
    { title: 'Draft the quarterly plan', targetCount: 1 },
    { title: 'Leave work by six', targetCount: 5, plannedDays: [1, 2, 3, 4, 5] },
    { title: 'No email after dinner', targetCount: 7 },
    { title: 'Pick tomorrow’s top task', targetCount: 6 },
    { title: 'Coffee with a new colleague', targetCount: 1 },
    { title: 'Give useful feedback', targetCount: 2 },
  ],
};

export const PARTNER: RoleTemplate = {
  role: { name: 'Partner', color: '#7C3AED', icon: 'partner', description: 'On the same team.' },
  currentGoalCount: 1,
  recentCompletionRate: 0.85,
  goals: [
    { title: 'Evening walk together', targetCount: 2, plannedDays: [0, 4] },
    { title: 'Dinner without phones', targetCount: 6 },
    { title: 'Say one thank-you', targetCount: 7 },
    { title: 'Morning coffee together', targetCount: 5 },
    { title: 'Plan a date night', targetCount: 1, note: 'Ask Ana to babysit.' },
    { title: 'Cook something new', targetCount: 1 },
  ],
};

export const FRIEND: RoleTemplate = {
  role: { name: 'Friend', color: '#D97706', icon: 'friend', description: 'The one who calls.' },
  currentGoalCount: 1,
  recentCompletionRate: 0.2,
  goals: [
    { title: 'Call an old friend', targetCount: 2 },
    { title: 'Send a kind message', targetCount: 5 },
    { title: 'Reply the same day', targetCount: 7 },
    { title: 'Invite someone to dinner', targetCount: 1 },
    { title: 'Lunch with Sam', targetCount: 1 },
  ],
};

export const LEARNER: RoleTemplate = {
  role: { name: 'Learner', color: '#0891B2', icon: 'learner' },
  currentGoalCount: 2,
  recentCompletionRate: 0.8,
  goals: [
    { title: 'Practice Spanish', targetCount: 5 },
    { title: 'Read twenty pages', targetCount: 7 },
    { title: 'Review flashcards', targetCount: 6 },
    { title: 'Finish a course lesson', targetCount: 2 },
    { title: 'Go to conversation class', targetCount: 1, plannedDays: [2] },
  ],
};

const NEIGHBOR: RoleTemplate = {
  role: { name: 'Neighbor', color: '#EA580C', icon: 'neighbor' },
  currentGoalCount: 1,
  recentCompletionRate: 0.55,
  goals: [
    { title: 'Walk Mr. Okafor’s dog', targetCount: 6 },
    { title: 'Water the shared garden', targetCount: 7, note: 'The key is in the shed.' },
    { title: 'Pick up litter', targetCount: 5 },
  ],
};

const MAKER: RoleTemplate = {
  role: { name: 'Maker', color: '#4D7C0F', icon: 'maker' },
  currentGoalCount: 2,
  recentCompletionRate: 0.8,
  goals: [
    { title: 'Sketch one page', targetCount: 7 },
    { title: 'Work on the bookshelf', targetCount: 5 },
    { title: 'Write 300 words', targetCount: 6 },
  ],
};

const MUSICIAN: RoleTemplate = {
  role: { name: 'Musician', color: '#4F46E5', icon: 'musician' },
  currentGoalCount: 2,
  recentCompletionRate: 0.9,
  goals: [
    { title: 'Practice scales', targetCount: 7 },
    { title: 'Learn eight new bars', targetCount: 5, note: 'Slowly, with the metronome.' },
    { title: 'Play just for fun', targetCount: 6 },
  ],
};

const ATHLETE: RoleTemplate = {
  role: { name: 'Athlete', color: '#DC2626', icon: 'athlete' },
  currentGoalCount: 2,
  recentCompletionRate: 0.6,
  goals: [
    { title: 'Cycle to work', targetCount: 5, plannedDays: [1, 2, 3, 4, 5] },
    { title: 'Core routine', targetCount: 6 },
    { title: 'Walk 10,000 steps', targetCount: 7 },
  ],
};

export const ROLE_TEMPLATES: RoleTemplate[] = [
  PARENT,
  SELF,
  PROFESSIONAL,
  PARTNER,
  FRIEND,
  LEARNER,
  NEIGHBOR,
  MAKER,
  MUSICIAN,
  ATHLETE,
];
