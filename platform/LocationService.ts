export type LocationAccess = 'precise' | 'approximate' | 'denied'

export interface LocationService {
  requestAccess(): Promise<LocationAccess>
}
