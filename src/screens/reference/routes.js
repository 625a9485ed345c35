export const REFERENCE_ROUTES = [
]
