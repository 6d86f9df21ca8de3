import { selectMapRegion } from './mapRegion'

const buildTriangle = (latitude, longitude) => [
  [latitude, longitude],
  [latitude + 0.001, longitude],
  [latitude, longitude + 0.001],
]
const position = [23, 72]
const otherField = { boundary: buildTriangle(24, 73) }

it("prefers the field's own boundary", () => {
  expect(selectMapRegion(buildTriangle(21, 70), position, [otherField]).latitude).toBeCloseTo(21)
})

it("falls back to the user's position", () => {
  expect(selectMapRegion([], position, [otherField]).latitude).toBe(23)
})

it('falls back to another field', () => {
  expect(selectMapRegion([], null, [otherField, { boundary: null }]).latitude).toBeCloseTo(24)
})

it('shows India rather than the location of a sketch', () => {
  const region = selectMapRegion([], null, [{ boundary: buildTriangle(0, 0) }])

  expect(region).toMatchObject({ latitude: 22, longitude: 79 })
})
