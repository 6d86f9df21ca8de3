export type PhotoSource = 'camera' | 'gallery'
export type PhotoPickResult = { status: 'picked'; uri: string } | { status: 'cancelled' | 'denied' }

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>
  /** Returns the photo that was picked while Android had destroyed the app. */
  getPendingPhotoUri(): Promise<string | null>
}
