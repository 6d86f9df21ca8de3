import { fireEvent, render, screen } from '@testing-library/react-native'
import Constants from 'expo-constants'
import { Platform } from 'react-native'

import { fitMapRegion } from '@/domain/boundary/mapRegion'
import { buildPoint, buildSquare } from '@/test/rings'

import { getNativeBoundaryMap } from './NativeBoundaryMap'

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }))
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polygon: 'Polygon',
  Polyline: 'Polyline',
}))

const square = buildSquare(50)
const coordinate = { latitude: 22.5, longitude: 70.5 }

function renderMap(overrides = {}) {
  const BoundaryMap = getNativeBoundaryMap()
  const animateToRegion = jest.fn()
  const props = {
    points: square,
    region: fitMapRegion(square),
    isEditable: true,
    onAddPoint: jest.fn(),
    onMovePoint: jest.fn(),
    ...overrides,
  }
  render(<BoundaryMap {...props} />, { createNodeMock: () => ({ animateToRegion }) })
  const setRegion = (region) => screen.rerender(<BoundaryMap {...props} region={region} />)
  return { ...props, animateToRegion, setRegion }
}

const listOverlayTypes = () => screen.root.children.map((child) => child.type)

beforeEach(() => {
  jest.restoreAllMocks()
  Constants.expoConfig.extra = { hasGoogleMapsKey: true }
})

it('has no map on Android without a key', () => {
  Constants.expoConfig.extra = undefined

  expect(getNativeBoundaryMap()).toBeNull()
})

it('needs no key on iOS', () => {
  Constants.expoConfig.extra = undefined
  jest.replaceProperty(Platform, 'OS', 'ios')

  expect(getNativeBoundaryMap()).not.toBeNull()
})

it('shows the hybrid view without controls that take a tap', () => {
  renderMap()

  expect(screen.root.props).toMatchObject({
    mapType: 'hybrid',
    moveOnMarkerPress: false,
    poiClickEnabled: false,
    toolbarEnabled: false,
  })
})

it('draws no polygon from two points', () => {
  renderMap({ points: square.slice(0, 2) })

  expect(listOverlayTypes()).toEqual(['Polyline', 'Marker', 'Marker'])
})

it('draws the polygon before the markers', () => {
  renderMap({ points: square.slice(0, 3) })

  expect(listOverlayTypes()).toEqual(['Polygon', 'Marker', 'Marker', 'Marker'])
})

it.each(['press', undefined])('adds a point for a press with action %s', (action) => {
  const { onAddPoint } = renderMap()

  fireEvent.press(screen.root, { nativeEvent: { action, coordinate } })

  expect(onAddPoint).toHaveBeenCalledWith([22.5, 70.5])
})

it.each(['marker-press', 'polygon-press'])('ignores a %s', (action) => {
  const { onAddPoint } = renderMap()

  fireEvent.press(screen.root, { nativeEvent: { action, coordinate } })

  expect(onAddPoint).not.toHaveBeenCalled()
})

it('ignores a press when it is not editable', () => {
  const { onAddPoint } = renderMap({ isEditable: false })

  fireEvent.press(screen.root, { nativeEvent: { action: 'press', coordinate } })

  expect(onAddPoint).not.toHaveBeenCalled()
})

it("reports a dragged marker by its point's index when only the last 100 have markers", () => {
  const points = Array.from({ length: 150 }, (_, index) => buildPoint(index, 0))
  const { onMovePoint } = renderMap({ points })

  fireEvent(screen.root.children[1], 'dragEnd', { nativeEvent: { coordinate } })

  expect(onMovePoint).toHaveBeenCalledWith(50, [22.5, 70.5])
})

it('moves to a region that arrived before the map was ready', () => {
  const { animateToRegion, setRegion } = renderMap()
  const region = fitMapRegion([[23, 72]])

  setRegion(region)
  fireEvent(screen.root, 'mapReady')

  expect(animateToRegion.mock.calls).toEqual([[region]])
})
