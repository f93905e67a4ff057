export const PROPERTIES_QUERY_KEY = ['properties'];
