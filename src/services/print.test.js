import { printToFileAsync } from 'expo-print'

import { print } from './print'

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/report.pdf' })),
}))

const OPTIONS = { html: '<p>Report</p>', width: 595, height: 842 }

test('returns the URI of the PDF', async () => {
  expect(await print.printToFile(OPTIONS)).toBe('file:///cache/report.pdf')
})

test('prints at the given size, independent of the system font size', async () => {
  await print.printToFile(OPTIONS)
  expect(printToFileAsync).toHaveBeenLastCalledWith({ ...OPTIONS, textZoom: 100 })
})
