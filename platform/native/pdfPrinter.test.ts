import { printToFileAsync } from 'expo-print'
import { Platform } from 'react-native'

import { createPdfPrinter } from './pdfPrinter'

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }))

const HTML = '<head></head>'

beforeEach(() => {
  jest.useFakeTimers()
  printToFileAsync.mockReset().mockResolvedValue({ uri: 'file:///1.pdf' })
})

afterEach(() => jest.useRealTimers())

it.each([
  ['android', { html: '<head><style>@page { margin: 40pt }</style></head>', textZoom: 100 }],
  ['ios', { html: HTML, margins: { top: 40, right: 40, bottom: 40, left: 40 } }],
])(
  'prints A4 on %s with the margin mechanism of that platform',
  async (platform, expectedOptions) => {
    jest.replaceProperty(Platform, 'OS', platform)

    await createPdfPrinter().printToFile(HTML)

    expect(printToFileAsync).toHaveBeenCalledWith({ width: 595, height: 842, ...expectedOptions })
  },
)

it('starts the next job only when a hanging one has timed out', async () => {
  printToFileAsync.mockReturnValueOnce(new Promise(() => {}))
  const printer = createPdfPrinter()
  const jobs = Promise.allSettled([printer.printToFile(HTML), printer.printToFile(HTML)])
  await jest.advanceTimersByTimeAsync(119_000)
  expect(printToFileAsync).toHaveBeenCalledTimes(1)

  await jest.advanceTimersByTimeAsync(1_000)

  expect(await jobs).toMatchObject([{ status: 'rejected' }, { value: 'file:///1.pdf' }])
})
