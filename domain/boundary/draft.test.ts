import fc from 'fast-check'

import { buildPoint, buildRing, buildSquare } from '@/test/rings'

import {
  addDrawnPoint,
  addWalkedPoint,
  clearPoints,
  createDraft,
  movePoint,
  undoLastEdit,
} from './draft'

const buildWalk = () => buildSquare(50).reduce(addWalkedPoint, createDraft(null))

it('rounds a point to seven decimals', () => {
  const draft = addDrawnPoint(createDraft(null), [22.123456789, 70.987654321])

  expect(draft.points).toEqual([[22.1234568, 70.9876543]])
})

it('replaces a saved boundary with the first point of a walk', () => {
  const draft = addWalkedPoint(createDraft(buildSquare(50)), buildPoint(5, 5))

  expect(draft.points).toEqual(buildRing([5, 5]))
})

it('continues a walk after a point was drawn on it', () => {
  const draft = addWalkedPoint(addDrawnPoint(buildWalk(), buildPoint(0, 30)), buildPoint(0, 20))

  expect(draft.points).toHaveLength(6)
})

it('treats a drawing made after Clear as drawn', () => {
  expect(addDrawnPoint(clearPoints(buildWalk()), buildPoint(0, 0)).source).toBe('drawn')
})

it('adds no point beyond 5,000', () => {
  const draft = createDraft(Array(5000).fill(buildPoint(0, 0)))

  expect(addDrawnPoint(draft, buildPoint(5, 5))).toBe(draft)
})

it('ignores the move of a point that no longer exists', () => {
  const draft = buildWalk()

  expect(movePoint(draft, 4, buildPoint(5, 5))).toBe(draft)
})

it('reverses any edit with one undo', () => {
  const points = fc.tuple(fc.nat(100), fc.nat(100)).map((offset) => buildPoint(...offset))
  const edits = fc.oneof(
    points.map((point) => (draft) => addDrawnPoint(draft, point)),
    points.map((point) => (draft) => addWalkedPoint(draft, point)),
    points.map((point) => (draft) => movePoint(draft, 1, point)),
    fc.constant(clearPoints),
  )

  fc.assert(
    fc.property(fc.array(edits), edits, (earlierEdits, edit) => {
      const draft = earlierEdits.reduce(
        (state, apply) => apply(state),
        createDraft(buildSquare(50)),
      )
      fc.pre(edit(draft) !== draft)
      expect(undoLastEdit(edit(draft))).toEqual(draft)
    }),
    { seed: 1 },
  )
})
