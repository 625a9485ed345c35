import { device } from './device'

// `speaker.played` has a { wav, category, isPlaying, finish() } for each sound started. Reset before each test.
const fresh = () => ({ category: null, played: [], loadError: null })

export const speaker = fresh()
export const resetSpeaker = () => Object.assign(speaker, fresh())

export default class Sound {
  static setCategory (category) {
    speaker.category = category
  }

  constructor (path, folder, onLoad) {
    this.wav = folder === '' && device.files.get(path)
    Promise.resolve().then(() => onLoad(speaker.loadError ?? (this.wav ? null : { message: 'resource not found' })))
  }

  play (onEnd) {
    this.playback = { wav: this.wav, category: speaker.category, isPlaying: true, finish: () => onEnd(true) }
    speaker.played.push(this.playback)
  }

  release () {
    if (this.playback) this.playback.isPlaying = false
  }
}
