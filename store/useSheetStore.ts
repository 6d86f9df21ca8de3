import { create } from 'zustand'

export const useSheetStore = create(() => ({
  openSheetCount: 0,
  /** The height of the view in which sheets are drawn. */
  hostHeight: 0,
}))

/** Returns the function to call when the sheet closes. */
export function registerOpenSheet(): () => void {
  useSheetStore.setState((state) => ({ openSheetCount: state.openSheetCount + 1 }))
  return () => useSheetStore.setState((state) => ({ openSheetCount: state.openSheetCount - 1 }))
}
