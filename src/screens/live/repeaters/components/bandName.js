import { BANDS } from '../../../../tools/bands/chart'

export const bandName = id => BANDS.find(band => band.id === id).name
