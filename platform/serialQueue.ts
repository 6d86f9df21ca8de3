export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>

/** Returns a function that starts each task after every earlier one has settled. */
export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve()
  return (task) => {
    const result = lastTask.then(task)
    // The caller receives the rejection through `result`.
    lastTask = result.catch(() => {})
    return result
  }
}
