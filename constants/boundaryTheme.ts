import { COLORS } from './theme'

export const BOUNDARY_COLORS = {
  grid: '#BFE0C6',
  canvasStroke: COLORS.brandDark,
  canvasFill: 'rgba(46, 125, 50, 0.2)',
  /** Dark green would not show on a satellite picture of a crop. */
  mapStroke: COLORS.lime,
  mapFill: 'rgba(174, 234, 0, 0.25)',
  position: '#2563EB',
  positionHalo: 'rgba(37, 99, 235, 0.18)',
} as const
