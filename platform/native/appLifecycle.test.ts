import { AppState } from 'react-native'

import { appLifecycle } from './appLifecycle'

it('reports only moves to and from the background', () => {
  const listener = jest.fn()
  appLifecycle.subscribe(listener)
  const [, emitState] = AppState.addEventListener.mock.lastCall

  for (const state of ['inactive', 'active', 'inactive', 'background', 'active']) emitState(state)

  expect(listener.mock.calls).toEqual([[false], [true]])
})
