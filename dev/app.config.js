const { name, slug, version, scheme, userInterfaceStyle } = require('../app.json').expo;

// Native projects are built from the root. This project only serves the JavaScript.
module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  extra: {
    apiPort: process.env.PORT ?? '8000',
    privacyPolicyUrl: 'https://keyrack.example/privacy',
  },
};
