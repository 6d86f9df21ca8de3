export const onboarding = {
  tagline: 'Say a cost, see the profit',
}
