import { getPosition, getTimes } from 'suncalc'

// The apparent altitude of the sun's center at the moment that suncalc calls sunrise or sunset.
const HORIZON_DEGREES = -0.349

// Sunrise and sunset of the solar day at `point` that holds `time`. Each is null in a polar day or night.
export function sunTimes ({ lat, lon }, time) {
  const { sunrise, sunset } = getTimes(new Date(time), lat, lon)
  return { sunrise: sunrise?.getTime() ?? null, sunset: sunset?.getTime() ?? null }
}

export const isDaylight = ({ lat, lon }, time) => getPosition(new Date(time), lat, lon).altitude > HORIZON_DEGREES
