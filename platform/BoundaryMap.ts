import type { Coordinate } from '@/domain/records'

export interface BoundaryMapProps {
  points: Coordinate[]
}
