import { getEnrolledLevelAsync } from 'expo-local-authentication'

import { screenLock } from './screenLock'

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: jest.fn(),
}))

it.each([
  ['no lock', 0, false],
  ['only a PIN', 1, true],
  ['a fingerprint', 3, true],
])('with %s (level %p) reports enrolment as %p', async (_description, level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(level)

  expect(await screenLock.isEnrolled()).toBe(expected)
})
