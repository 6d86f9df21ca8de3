import { screen } from '@testing-library/react-native'

import { listDraftFieldIds } from '@/db/boundaryDrafts'
import {
  ACRE_CORNERS,
  dragOnCanvas,
  emitFixes,
  getPointCount,
  getStoredField,
  openBoundaryEditor,
  openFieldDetail,
  tapCanvas,
  touchCanvas,
} from '@/test/boundaryEditor'
import { getControl, setDeviceState, tapControls } from '@/test/phone'
import { buildFix, buildSquare } from '@/test/rings'

const [northWest, northEast, southEast, southWest] = ACRE_CORNERS

async function drawCorners(corners, options) {
  const phone = await openBoundaryEditor(options)
  await tapControls('Draw')
  await tapCanvas(...corners)
  return phone
}

afterEach(() => jest.restoreAllMocks())

describe('the canvas', () => {
  it('removes the last corner on Undo', async () => {
    await drawCorners(ACRE_CORNERS)

    await tapControls('Undo')

    expect(screen.getByText('1.25 bigha')).toBeOnTheScreen()
  })

  it('moves a dragged corner', async () => {
    await drawCorners([northWest, northEast, [160, 130], southWest])

    await dragOnCanvas([160, 130], southEast)

    expect(screen.getByText('2.50 bigha')).toBeOnTheScreen()
  })

  it('places a corner correctly after a pan', async () => {
    await drawCorners([northWest, northEast, southEast])

    await dragOnCanvas([150, 150], [190, 120])
    await tapCanvas([southWest[0] + 40, southWest[1] - 30])

    expect(screen.getByText('2.50 bigha')).toBeOnTheScreen()
  })

  it('doubles the scale on Zoom out', async () => {
    await drawCorners([])

    await tapControls('Zoom out')
    await tapCanvas(...ACRE_CORNERS)

    expect(screen.getByText('10.00 bigha')).toBeOnTheScreen()
  })

  it('doubles the scale when two fingers halve their distance', async () => {
    await drawCorners([])

    await touchCanvas('responderGrant', [100, 100])
    await touchCanvas('responderMove', [100, 100], [200, 100])
    await touchCanvas('responderMove', [100, 100], [150, 100])
    await touchCanvas('responderRelease', [100, 100])
    await tapCanvas(...ACRE_CORNERS)

    expect(screen.getByText('10.00 bigha')).toBeOnTheScreen()
  })

  it('adds no corner when the first one is tapped again', async () => {
    await drawCorners([...ACRE_CORNERS, [84, 46]])

    expect(getPointCount()).toBe(4)
  })

  it("draws around the user's position when that is known", async () => {
    const phone = await drawCorners([])
    await emitFixes(phone, [buildFix()])

    await tapCanvas(...ACRE_CORNERS)
    await tapControls('Save')

    expect(getStoredField(phone).boundary[0]).toEqual([expect.closeTo(22.3), expect.closeTo(70.8)])
  })

  it('saves a sketch when no position is known', async () => {
    await drawCorners(ACRE_CORNERS)

    await tapControls('Save')

    expect(getControl('Boundary, About 2.50 bigha · Sketch, no location')).toBeOnTheScreen()
  })
})

describe('saving', () => {
  it.each([
    ['Mark at least 3 points.', [northWest, northEast]],
    ['These points enclose no land. Go around the whole field.', [northWest, [160, 50], northEast]],
    [
      'The boundary crosses itself. Undo, or move a corner.',
      [northWest, southEast, northEast, southWest],
    ],
  ])('says "%s" and keeps the points', async (message, corners) => {
    await drawCorners(corners)

    await tapControls('Save')

    expect(getControl(message)).toBeOnTheScreen()
    expect(getPointCount()).toBe(corners.length)
  })

  it('confirms the size of a bigha before the first area', async () => {
    await drawCorners(ACRE_CORNERS, { settings: {} })

    await tapControls('Save')

    expect(screen.getByText('How big is your bigha?')).toBeOnTheScreen()
  })

  it.each([
    ['About 2.50 bigha', '2.50 bigha'],
    ['3.00 bigha', '3.00 bigha'],
  ])('uses the chosen area, %s, on a field with a typed one', async (choice, areaText) => {
    await drawCorners(ACRE_CORNERS, { manualAreaM2: 3 * 1618.7 })

    await tapControls('Save', choice)

    expect(screen.getByText(areaText)).toBeOnTheScreen()
    expect(getControl('Boundary')).toBeOnTheScreen()
  })

  it('can be repeated after it failed on a full disk', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    const phone = await drawCorners(ACRE_CORNERS)
    await setDeviceState(phone, { isStorageFull: true })
    await tapControls('Save')

    await setDeviceState(phone, { isStorageFull: false })
    await tapControls('Save')

    expect(getStoredField(phone).boundary).toHaveLength(4)
  })
})

describe('a saved boundary', () => {
  const boundary = buildSquare(63.6)

  it('has a thumbnail on Field Detail', async () => {
    await openFieldDetail({ boundary })

    expect(getControl('Boundary').findByProps({ testID: 'boundary-thumbnail' })).toBeDefined()
  })

  it('has a thumbnail beside its approximate area on the Fields list', async () => {
    await openFieldDetail({ boundary })

    await tapControls('Back')

    const row = getControl('North plot, About 2.50 bigha')
    expect(row.findByProps({ testID: 'boundary-thumbnail' })).toBeDefined()
  })

  it('takes its area with it when deleted', async () => {
    await openFieldDetail({ boundary })

    await tapControls('Delete boundary', 'Delete')

    expect(screen.getByText('No area yet')).toBeOnTheScreen()
  })

  it('returns when its deletion is undone', async () => {
    const phone = await openFieldDetail({ boundary })

    await tapControls('Delete boundary', 'Delete', 'Undo')

    expect(getStoredField(phone).boundary).toEqual(boundary)
  })

  it('is unchanged by a discarded edit', async () => {
    const phone = await openBoundaryEditor({ boundary })

    await tapControls('Clear all points', 'Back', 'Discard')

    expect(getStoredField(phone).boundary).toEqual(boundary)
  })
})

it('deletes the draft together with its field', async () => {
  const phone = await drawCorners(ACRE_CORNERS)
  await tapControls('Save', 'Undo')

  await tapControls('Delete field', 'Delete')

  expect(listDraftFieldIds(phone.ledger)).toEqual([])
})
