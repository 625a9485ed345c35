import { optional, parseCall, parseGrid } from '../../../tools/input'

export const stationFields = settings => ({
  callsign: { initial: settings.callsign, parse: optional(parseCall) },
  licenseClass: { initial: settings.licenseClass },
  homeGrid: { initial: settings.homeGrid, parse: optional(parseGrid) }
})
