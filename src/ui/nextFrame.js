// Awaited before long work, so that its spinner is drawn first.
export const nextFrame = () => new Promise(resolve => requestAnimationFrame(resolve))
