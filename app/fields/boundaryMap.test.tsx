import { act, screen } from '@testing-library/react-native'
import { View } from 'react-native'

import {
  ACRE_CORNERS,
  emitFixes,
  getPointCount,
  openBoundaryEditor,
  openFieldDetail,
  tapCanvas,
} from '@/test/boundaryEditor'
import { setDeviceState, tapControls } from '@/test/phone'
import { buildFix, buildPoint, buildSquare } from '@/test/rings'

const boundary = buildSquare(63.6)

function BoundaryMap(props) {
  return <View testID="map" {...props} />
}

const queryMap = () => screen.queryByTestId('map')

async function tapMap(...points) {
  for (const point of points) await act(async () => queryMap().props.onAddPoint(point))
}

it('measures the corners that are tapped on the map', async () => {
  await openBoundaryEditor({ BoundaryMap })
  await tapControls('Draw')

  await tapMap(...boundary)

  expect(screen.getByText('2.50 bigha')).toBeOnTheScreen()
})

it('moves to the first position, and not to later ones', async () => {
  const phone = await openBoundaryEditor({ BoundaryMap })

  await emitFixes(phone, [buildFix(), buildFix({ second: 60, northM: 80 })])

  expect(queryMap().props.region).toMatchObject({ latitude: 22.3, longitude: 70.8 })
})

it('opens on the last known position when the permission is approximate', async () => {
  const phone = await openFieldDetail({ BoundaryMap, deviceState: { isLocationPrecise: false } })
  await emitFixes(phone, [buildFix({ accuracyM: 2000 })])

  await tapControls('Mark the boundary')

  expect(queryMap().props.region).toMatchObject({ latitude: 22.3, longitude: 70.8 })
})

it('stays still when a corner is added', async () => {
  await openBoundaryEditor({ BoundaryMap, boundary })
  const { region } = queryMap().props

  await tapMap(buildPoint(-40, 30))

  expect(queryMap().props.region).toBe(region)
})

it('stays on the field when its points are cleared', async () => {
  const phone = await openBoundaryEditor({ BoundaryMap, boundary })
  await emitFixes(phone, [buildFix({ northM: 3000 })])
  const { region } = queryMap().props

  await tapControls('Clear all points')

  expect(queryMap().props.region).toEqual(region)
})

it('follows a walk, even after the user has pointed it', async () => {
  const phone = await openBoundaryEditor({ BoundaryMap, boundary })
  await tapControls('Show the whole field', 'Walk', 'Start')

  await emitFixes(phone, [buildFix({ northM: 500 }), buildFix({ second: 1, northM: 500 })])

  expect(queryMap().props.region.latitude).toBe(buildPoint(0, 500)[0])
})

it('is not shown without a connection', async () => {
  await openBoundaryEditor({ BoundaryMap, deviceState: { isOnline: false } })

  expect(queryMap()).toBeNull()
})

it('waits to be chosen again after the connection returns', async () => {
  const phone = await openBoundaryEditor({ BoundaryMap })
  await setDeviceState(phone, { isOnline: false })
  await setDeviceState(phone, { isOnline: true })
  expect(queryMap()).toBeNull()

  await tapControls('Map')

  expect(queryMap()).toBeOnTheScreen()
})

it('hands its points to the canvas when the user goes without it', async () => {
  await openBoundaryEditor({ BoundaryMap, boundary })

  await tapControls('Without map')
  await tapCanvas([20, 140])

  expect(getPointCount()).toBe(5)
})

it('never shows a saved sketch', async () => {
  await openBoundaryEditor({ BoundaryMap })
  await tapControls('Draw', 'Without map')
  await tapCanvas(...ACRE_CORNERS)

  await tapControls('Save', 'Boundary')

  expect(getPointCount()).toBe(4)
  expect(queryMap()).toBeNull()
})
