import { createElement, useImperativeHandle } from 'react'
import { View } from 'react-native'

// Stands in for react-native-maps. Find its parts by test ID (google-map, map-marker, map-path), read their props,
// and fire 'mapLoaded', 'regionChangeComplete' or 'press' on them.
export default function MapView ({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion () {} }))
  return createElement(View, props)
}

export const Marker = props => createElement(View, props)
export const Polyline = props => createElement(View, props)
export const PROVIDER_GOOGLE = 'google'
