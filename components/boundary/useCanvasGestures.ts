import { useRef, useState } from 'react'
import type { GestureResponderEvent, NativeTouchEvent, ViewProps } from 'react-native'

import { TOUCH_TARGET } from '@/constants/theme'
import {
  type Camera,
  type CanvasPoint,
  type Viewport,
  findNearestIndex,
  panCamera,
  projectPoints,
  translateCoordinate,
  unprojectPoint,
  zoomCamera,
} from '@/domain/boundary/viewport'
import type { Coordinate } from '@/domain/records'
import type { BoundaryViewProps } from '@/platform/BoundaryMap'

/** A finger that moves less than this is tapping. */
const TAP_SLOP_DP = 8

interface Gesture {
  type: 'tap' | 'drag' | 'pinch'
  startViewport: Viewport
  startLocation: CanvasPoint
  startPagePoint: CanvasPoint
  /** The corner under the finger, if it can be edited. */
  corner: IndexedPoint | null
  startPinchDistance: number | null
}

interface IndexedPoint {
  index: number
  point: Coordinate
}

interface CanvasGestureOptions extends Omit<BoundaryViewProps, 'label'> {
  viewport: Viewport
  onCameraChange: (camera: Camera) => void
}

interface CanvasGestures {
  responderProps: ViewProps
  /** Where the dragged corner is now. The move is reported only when the finger lifts. */
  draggedCorner: IndexedPoint | null
}

function getDelta({ startPagePoint }: Gesture, touch: NativeTouchEvent): CanvasPoint {
  return { x: touch.pageX - startPagePoint.x, y: touch.pageY - startPagePoint.y }
}

/** A tap adds a corner, a drag moves a corner or else the camera, and a pinch zooms. */
export function useCanvasGestures({
  points,
  viewport,
  isEditable,
  onAddPoint,
  onMovePoint,
  onCameraChange,
}: CanvasGestureOptions): CanvasGestures {
  const gestureRef = useRef<Gesture | null>(null)
  const [draggedCorner, setDraggedCorner] = useState<IndexedPoint | null>(null)

  function startGesture({ nativeEvent: touch }: GestureResponderEvent): void {
    const startLocation = { x: touch.locationX, y: touch.locationY }
    const index = findNearestIndex(projectPoints(points, viewport), startLocation, TOUCH_TARGET / 2)
    gestureRef.current = {
      type: 'tap',
      startViewport: viewport,
      startLocation,
      startPagePoint: { x: touch.pageX, y: touch.pageY },
      corner: isEditable && index !== null ? { index, point: points[index] } : null,
      startPinchDistance: null,
    }
    // Fixes the camera, which would otherwise follow each edit and move under the finger.
    if (isEditable) onCameraChange(viewport)
  }

  function updateGesture({ nativeEvent: touch }: GestureResponderEvent): void {
    const gesture = gestureRef.current
    if (gesture === null) return
    const { corner, startViewport } = gesture
    if (touch.touches.length > 1) {
      const [first, second] = touch.touches
      const distance = Math.max(
        1,
        Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
      )
      gesture.type = 'pinch'
      if (gesture.startPinchDistance === null) gesture.startPinchDistance = distance
      onCameraChange(zoomCamera(startViewport, distance / gesture.startPinchDistance))
      return
    }
    const delta = getDelta(gesture, touch)
    if (gesture.type === 'tap' && Math.hypot(delta.x, delta.y) > TAP_SLOP_DP) gesture.type = 'drag'
    if (gesture.type !== 'drag') return
    if (corner === null) onCameraChange(panCamera(startViewport, delta))
    else setDraggedCorner({ ...corner, point: translateCoordinate(corner.point, delta, viewport) })
  }

  function cancelGesture(): void {
    gestureRef.current = null
    setDraggedCorner(null)
  }

  function finishGesture({ nativeEvent: touch }: GestureResponderEvent): void {
    const gesture = gestureRef.current
    cancelGesture()
    if (gesture === null || !isEditable) return
    const { type, corner, startLocation, startViewport } = gesture
    if (type === 'tap' && corner === null) onAddPoint(unprojectPoint(startLocation, startViewport))
    if (type === 'drag' && corner !== null) {
      const delta = getDelta(gesture, touch)
      onMovePoint(corner.index, translateCoordinate(corner.point, delta, viewport))
    }
  }

  return {
    draggedCorner,
    responderProps: {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant: startGesture,
      onResponderMove: updateGesture,
      onResponderRelease: finishGesture,
      onResponderTerminate: cancelGesture,
    },
  }
}
