import Constants from 'expo-constants'
import { type ComponentType, type ReactNode, useEffect, useRef, useState } from 'react'
import { Platform, StyleSheet } from 'react-native'
import MapView, {
  type LatLng,
  type MapPressEvent,
  Marker,
  Polygon,
  Polyline,
} from 'react-native-maps'

import { BOUNDARY_COLORS } from '@/constants/boundaryTheme'
import type { Coordinate } from '@/domain/records'

import type { BoundaryMapProps } from '../BoundaryMap'

/** Each marker is a native view, so a longer boundary has markers on its latest points only. */
const MAX_MARKER_COUNT = 100
const STROKE_WIDTH = 3
/** Android reports a press on an overlay to the map as well. */
const OVERLAY_PRESS_ACTIONS = ['marker-press', 'polygon-press']

function toCoordinate({ latitude, longitude }: LatLng): Coordinate {
  return [latitude, longitude]
}

function NativeBoundaryMap({
  label,
  points,
  region,
  isEditable,
  isPositionShown,
  onAddPoint,
  onMovePoint,
}: BoundaryMapProps): ReactNode {
  const mapRef = useRef<MapView>(null)
  const [initialRegion] = useState(region)
  const [isReady, setIsReady] = useState(false)
  const coordinates = points.map(([latitude, longitude]) => ({ latitude, longitude }))
  const markerIndexes = isEditable ? [...points.keys()].slice(-MAX_MARKER_COUNT) : []

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(region)
  }, [isReady, region])

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (!isEditable || OVERLAY_PRESS_ACTIONS.includes(nativeEvent.action ?? '')) return
    onAddPoint(toCoordinate(nativeEvent.coordinate))
  }

  // Android tracks the children by index, so their order is fixed and the markers come last.
  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      mapType="hybrid"
      initialRegion={initialRegion}
      showsUserLocation={isPositionShown}
      showsMyLocationButton={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      toolbarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
    >
      {coordinates.length === 2 && (
        <Polyline
          coordinates={coordinates}
          strokeColor={BOUNDARY_COLORS.mapStroke}
          strokeWidth={STROKE_WIDTH}
          tappable={false}
        />
      )}
      {coordinates.length >= 3 && (
        <Polygon
          coordinates={coordinates}
          fillColor={BOUNDARY_COLORS.mapFill}
          strokeColor={BOUNDARY_COLORS.mapStroke}
          strokeWidth={STROKE_WIDTH}
          tappable={false}
        />
      )}
      {markerIndexes.map((index) => (
        <Marker
          key={index}
          coordinate={coordinates[index]}
          pinColor={BOUNDARY_COLORS.mapStroke}
          draggable
          stopPropagation
          onDragEnd={({ nativeEvent }) => onMovePoint(index, toCoordinate(nativeEvent.coordinate))}
        />
      ))}
    </MapView>
  )
}

/** Returns null in an Android build with no Google Maps key, where mounting a map would crash. */
export function getNativeBoundaryMap(): ComponentType<BoundaryMapProps> | null {
  const hasGoogleMapsKey = Constants.expoConfig?.extra?.hasGoogleMapsKey === true
  return Platform.OS === 'android' && !hasGoogleMapsKey ? null : NativeBoundaryMap
}
