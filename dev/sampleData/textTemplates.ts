export interface TextTemplates {
  /** Statement versions, oldest first. */
  statements: string[];
  wentWell: string[];
  toChange: string[];
}

export const TEXT_TEMPLATES: TextTemplates = {
  statements: [
    'Spend my time on what I will be glad of in ten years.',
    'Put people before projects. Keep my body strong and keep learning.',
    'Be present for the people I love. Do careful work that helps someone, look after my body and my mind, and leave room each week for what is important but never urgent.',
  ],
  wentWell: [
    'Bedtime stories became the best part of the day. I kept my phone in the kitchen and it showed.',
    'I protected my mornings, and the hard work was done before lunch.',
    'A busy week, but I still got outside most days. I slept better for it.',
    'We had a long talk on Saturday at the café and planned the summer.',
    'I said no to two meetings and nobody minded.',
    'Small steps added up. Even on tired days I did ten minutes.',
    'The kids asked for another bike ride. That felt like the real win.',
    'I caught a cold midweek and rested instead of pushing through.',
  ],
  toChange: [
    'Lay out my running things the night before.',
    'Call a friend early in the week, before it fills up.',
    'Plan fewer things, and give each one a day.',
    'Close the laptop at six. Evenings went to email again.',
    'Go to bed earlier on Sunday so Monday starts well.',
    'Ask for help sooner instead of working late.',
    'Keep Saturday morning free of errands.',
  ],
};
