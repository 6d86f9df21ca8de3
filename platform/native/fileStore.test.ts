import { Platform } from 'react-native'

import { fileStore } from './fileStore'

const mockCalls = []
const mockExcludeFromBackup = jest.fn(async (uri) => mockCalls.push(`exclude ${uri}`))

jest.mock('expo', () => ({
  requireNativeModule: () => ({ excludeFromBackup: mockExcludeFromBackup }),
}))
jest.mock('expo-file-system', () => {
  class FileSystemItem {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/')
      this.exists = true
    }
    create = () => mockCalls.push(`create ${this.uri}`)
    delete = () => mockCalls.push(`delete ${this.uri}`)
    move = async (destination) => mockCalls.push(`move ${this.uri} to ${destination.uri}`)
  }
  return {
    File: FileSystemItem,
    Directory: FileSystemItem,
    Paths: { document: 'documents', cache: 'cache' },
  }
})

beforeEach(() => {
  mockCalls.length = 0
  jest.replaceProperty(Platform, 'OS', 'ios')
})

it('excludes the photo directory from iCloud before it stores a photo', async () => {
  await fileStore.importPhoto('picked.jpg', 'id.jpg')

  expect(mockCalls).toEqual([
    'create documents/id-photos',
    'exclude documents/id-photos',
    'move picked.jpg to documents/id-photos/id.jpg',
  ])
})

it('stores no photo if the exclusion fails', async () => {
  mockExcludeFromBackup.mockRejectedValueOnce(new Error('Not permitted'))

  await expect(fileStore.importPhoto('picked.jpg', 'id.jpg')).rejects.toThrow('Not permitted')
  expect(mockCalls).toEqual(['create documents/id-photos'])
})

it('does not use the iOS module on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android')

  await fileStore.importPhoto('picked.jpg', 'id.jpg')

  expect(mockCalls).toEqual([
    'create documents/id-photos',
    'move picked.jpg to documents/id-photos/id.jpg',
  ])
})

it('gives a printed PDF its readable name', async () => {
  expect(await fileStore.moveToOutbox('cache/Print/1.pdf', 'Report.pdf')).toBe(
    'cache/outbox/Report.pdf',
  )
})

it("deletes the libraries' temporary copies along with its own files", () => {
  fileStore.deleteAll()

  expect(mockCalls).toEqual([
    'delete documents/id-photos',
    'delete cache/outbox',
    'delete cache/ImagePicker',
    'delete cache/DocumentPicker',
    'delete cache/Print',
  ])
})
