import type { MapRegion } from '@/domain/boundary/mapRegion'
import type { Coordinate } from '@/domain/records'

/** What the map and the canvas that replaces it have in common. */
export interface BoundaryViewProps {
  /** What a screen reader announces. */
  label: string
  points: Coordinate[]
  /** Whether a tap adds a point and a point can be dragged. */
  isEditable: boolean
  onAddPoint: (point: Coordinate) => void
  onMovePoint: (index: number, point: Coordinate) => void
}

export interface BoundaryMapProps extends BoundaryViewProps {
  /** The map moves here whenever the object changes. In between, the user moves it freely. */
  region: MapRegion
  /** Must be false without location permission. */
  isPositionShown: boolean
}
