// The browser preview: the same App as index.ts, with stand-ins for the phone.
import '@expo/metro-runtime'

import { registerRootComponent } from 'expo'
import { get as readStoredValue, set as storeValue } from 'idb-keyval'
import { createElement } from 'react'
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js'
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm'

import { FAKE_BACKEND_PORT } from './backend/devProtocol'
import { createFakeAdapters } from './fakes/createFakeAdapters'
import { Preview } from './Preview'

const DATABASE_KEY = 'database'
const TOKEN_KEY = 'token'

async function startPreview(): Promise<void> {
  const adapters = createFakeAdapters(await initSqlJs({ locateFile: () => wasmUrl }), {
    initialBytes: await readStoredValue(DATABASE_KEY),
    saveBytes: (bytes) => void storeValue(DATABASE_KEY, bytes),
    initialToken: (await readStoredValue(TOKEN_KEY)) ?? null,
    saveToken: (token) => void storeValue(TOKEN_KEY, token),
  })
  adapters.backupServer = {
    url: `http://localhost:${FAKE_BACKEND_PORT}`,
    async fetch(url, request) {
      if (!adapters.device.getState().isOnline) throw new TypeError('Network request failed')
      return fetch(url, request)
    },
  }
  registerRootComponent(() => createElement(Preview, { adapters }))
}

void startPreview()
