const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

/** Android's default of 6 MB holds neither a full vault nor a large drive's list. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((entry) => entry.key !== key),
      { type: 'property', key, value: '512' },
    ];
    return gradle;
  });
