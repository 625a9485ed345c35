export const STUDY_ROUTES = [
]
