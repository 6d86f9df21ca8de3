import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import type { PanelProps } from './PanelProps'
import type { SharedFile } from '../fakes/fakeFiles'

/** Opens a PDF's HTML in a new tab, and downloads any other file. */
function openSharedFile({ fileName, fileType, text }: SharedFile): void {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([text], { type: fileType === 'pdf' ? 'text/html' : '' }))
  if (fileType === 'pdf') link.target = '_blank'
  else link.download = fileName
  link.click()
}

export function FileControls({ adapters: { exchange } }: PanelProps): ReactNode {
  const sharedFiles = useStore(exchange, (state) => state.sharedFiles)

  async function chooseDocument(file: File | undefined): Promise<void> {
    exchange.setState({
      pickedDocument: file ? { text: await file.text(), sizeBytes: file.size } : null,
    })
  }

  return (
    <fieldset>
      <legend>Files</legend>
      <label>
        The file picker returns{' '}
        <input type="file" onChange={({ target }) => chooseDocument(target.files?.[0])} />
      </label>
      {sharedFiles.map((file, index) => (
        <button key={index} onClick={() => openSharedFile(file)}>
          Shared: {file.fileName}
        </button>
      ))}
    </fieldset>
  )
}
