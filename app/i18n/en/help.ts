export const help = {
  title: 'Need food today?',
  message: 'Talk to someone who can help. It’s free.',
  callHelpline: 'Call {{number}}',
  hotline: 'Hunger Hotline',
  hotlineDetails: 'USDA National Hunger Hotline\n{{number}}, weekdays',
};
