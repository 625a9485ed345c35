// A browser has no system text size, so the preview takes one as ?fontScale=2.
const fontScale = Number(new URLSearchParams(window.location.search).get('fontScale') ?? 1)

export const useTextScale = () => ({ fontScale, drawnScale: fontScale })
