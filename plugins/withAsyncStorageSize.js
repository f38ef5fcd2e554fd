const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
const SIZE_IN_MB = 1024;

/** Raises AsyncStorage's limit on Android, whose default of 6 MB a shop's history outgrows. */
module.exports = function withAsyncStorageSize(appConfig) {
  return withGradleProperties(appConfig, (config) => {
    config.modResults = [
      ...config.modResults.filter((entry) => entry.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(SIZE_IN_MB) },
    ];
    return config;
  });
};
