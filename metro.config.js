const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default config, plus the debug ids that match a release bundle to its source map.
// Sentry's session replay for browsers is of no use on a phone.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
