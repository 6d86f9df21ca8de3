import type { Change } from '../domain/backupProtocol'

export interface Account {
  id: string
  /** The highest sequence number that this account has assigned. */
  lastSequence: number
}

/** One request for a sign-in code. It counts against the address's quota until it is removed. */
export interface SignInCode {
  id: string
  requestedAtMs: number
  /** Null until the mail server accepts the mail, and again after a sign-in. */
  codeHash: string | null
  attemptCount: number
}

export interface CodeUpdate<Result> {
  codes: SignInCode[]
  result: Result
}

export interface RecordVersion extends Pick<Change, 'recordType' | 'recordId' | 'op'> {
  /** JSON text, in which U+0000 and lone surrogates are escaped. */
  payloadJson: string
  updatedAtMs: number
}

export interface StoredRecord extends RecordVersion {
  sequence: number
}

export interface PageQuery {
  afterSequence: number
  maxRowCount: number
  /** Bounds the total UTF-8 size of `payloadJson`. It is at least the size of any one payload. */
  maxBytes: number
}

export interface RecordPage {
  records: StoredRecord[]
  hasMore: boolean
}

/** Each method is atomic, and rejects with an `ApiError` of status 503 during an outage. */
export interface Store {
  checkHealth(): Promise<void>

  /** Replaces the codes of `email`, oldest first. Updates of one address run one at a time. */
  updateSignInCodes<Result>(
    email: string,
    update: (codes: SignInCode[]) => CodeUpdate<Result>,
  ): Promise<Result>

  /** Creates the account if `email` has none, and returns the account's id. */
  createSession(email: string, tokenHash: string): Promise<string>
  findAccount(tokenHash: string): Promise<Account | null>
  deleteSession(tokenHash: string): Promise<void>

  /**
   * Stores each version that is later than the stored one. `versions` holds a record at most once.
   * Sequence numbers become visible in ascending order. Returns false if the account is gone.
   */
  saveRecords(accountId: string, versions: RecordVersion[]): Promise<boolean>
  listRecords(accountId: string, query: PageQuery): Promise<RecordPage>

  /** Removes the account with its records, sessions and sign-in codes. */
  deleteAccount(accountId: string): Promise<void>
}
