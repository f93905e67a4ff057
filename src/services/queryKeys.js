export const PROPERTIES_QUERY_KEY = ['properties'];
export const NOTIFICATIONS_QUERY_KEY = ['notifications'];
