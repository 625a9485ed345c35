export const LIVE_ROUTES = [
]
