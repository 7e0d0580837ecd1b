export const onboarding = {
  title: 'Kindergartens near you,\nside by side',
  description: "The education ministry's official figures, with no account and no advertising.",
  locationTitle: 'Your location is only for searching',
  locationDescription: 'We use it to find kindergartens nearby and never store it.',
};
