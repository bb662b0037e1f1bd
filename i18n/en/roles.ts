export const roles = {
  suggestions: {
    parent: 'Parent',
    professional: 'Professional',
    self: 'Self',
    partner: 'Partner',
    friend: 'Friend',
    learner: 'Learner',
    neighbor: 'Neighbor',
    maker: 'Maker',
  },
  health: { grey: 'New', green: 'Thriving', amber: 'Steady', red: 'Needs care' },
};
