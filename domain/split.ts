/**
 * Divides the integer `total` in proportion to `weights`. The parts add up to `total` exactly:
 * what rounding down leaves over goes to the parts with the largest remainders.
 */
export function allocateInteger(total: number, weights: readonly number[]): number[] {
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0)
  const exactParts = weights.map((weight) => (total * weight) / totalWeight)
  const parts = exactParts.map(Math.floor)
  const leftover = total - parts.reduce((sum, part) => sum + part, 0)
  const indexesByRemainder = [...parts.keys()].sort(
    (first, second) => (exactParts[second] % 1) - (exactParts[first] % 1) || first - second,
  )
  for (const index of indexesByRemainder.slice(0, leftover)) parts[index] += 1
  return parts
}
