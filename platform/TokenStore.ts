export interface TokenStore {
  getToken(): Promise<string | null>
  saveToken(token: string): Promise<void>
  deleteToken(): Promise<void>
}
