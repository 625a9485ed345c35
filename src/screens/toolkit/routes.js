export const TOOLKIT_ROUTES = [
]
