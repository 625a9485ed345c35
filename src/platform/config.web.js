// The preview has no build configuration, and so no map.
export const mapKey = () => undefined
