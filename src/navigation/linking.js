import { createURL, getLinkingURL } from 'expo-linking';

import { propertyRoutes } from './routes';

const linkedRoutes = propertyRoutes.filter((route) => route.path);

/** Maps addresses such as `keyrack://reservations/<id>` to the routes that declare a `path`. */
export const linking = {
  prefixes: [createURL('/')],
  // `getLinkingURL` returns the newest link, so one that arrives while signed out opens after sign-
  // in.
  getInitialURL: getLinkingURL,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Dashboard: '',
          Reservations: 'reservations',
          Calendar: 'calendar',
          Statistics: 'statistics',
          Settings: 'settings',
        },
      },
      ...Object.fromEntries(linkedRoutes.map((route) => [route.name, route.path])),
    },
  },
};
