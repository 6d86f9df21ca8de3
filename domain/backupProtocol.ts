// The wire format that the app and the server share.

export const MAX_CHANGES_PER_UPLOAD = 500
export const MAX_UPLOAD_BYTES = 2 * 1024 * 1024
export const MAX_PAYLOAD_BYTES = 256 * 1024
export const SIGN_IN_CODE_LENGTH = 6

/** Record properties that name a file on the phone. They are never part of a payload. */
export const LOCAL_ONLY_KEYS = ['idPhotoLocalUri', 'pdfLocalUri'] as const

export interface Change {
  /** The record's name in snake_case. The server accepts types that it has never seen. */
  recordType: string
  /** A UUID, unique within `recordType`. Records of different types may share one. */
  recordId: string
  op: 'upsert' | 'delete'
  /** Opaque to the server. A `delete` carries the record's last payload. */
  payload: Record<string, unknown>
  /** ISO 8601 UTC with milliseconds. */
  updatedAt: string
}

export interface Session {
  token: string
  userId: string
}

export interface UploadResult {
  /** Includes each change that lost to a later version on the server. */
  acceptedIds: string[]
  rejected: { recordId: string; reason: string }[]
}

export interface ChangePage {
  changes: Change[]
  /** Opaque. Present on the last page too, where it is the start of the next pull. */
  nextCursor: string
  hasMore: boolean
}

export interface ErrorBody {
  error: { code: string; message: string }
}
