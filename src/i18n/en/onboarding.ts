export const onboarding = {
  title: 'Kindergartens,\nside by side',
  description: 'Compare the official figures for those near you. No account, no advertising.',
  locationTitle: 'Location is only for searching',
  locationDescription: 'We use it to find kindergartens nearby and never store it.',
};
