// Invented stations in the shapes that the two lists use.
export const hearhamRow = (changes = {}) => ({
  id: 1,
  callsign: 'W1AAA',
  latitude: 41.7,
  longitude: -72.7,
  city: 'Newington, CT',
  group: '',
  internet_node: null,
  mode: 'FM',
  encode: '100.0',
  decode: '',
  frequency: 146940000,
  offset: -600000,
  description: '',
  power: 'unknown',
  operational: 1,
  restriction: '',
  ...changes
})

export const ardRow = (changes = {}) => ({
  repeaterId: '00000000-0001',
  callsign: 'W1AAA',
  outputFrequency: 146.94,
  inputFrequency: 146.34,
  offset: 0.6,
  latitude: 41.71,
  longitude: -72.71,
  state: 'Connecticut',
  nearestCity: 'Newington',
  isOperational: true,
  isOpen: true,
  updatedDate: '2025-10-12T08:19:21.78',
  ...changes
})
