import { getDocumentAsync } from 'expo-document-picker'

import { documentPicker } from './documentPicker'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))

test('returns the picked file', async () => {
  const file = { uri: 'file:///cache/backup.jsonl', name: 'backup.jsonl', size: 120 }
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [file] })
  expect(await documentPicker.pickFile()).toEqual(file)
})

test('returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null })
  expect(await documentPicker.pickFile()).toBeNull()
})
