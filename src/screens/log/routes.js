export const LOG_ROUTES = [
]
