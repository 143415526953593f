const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

/** AsyncStorage stops at 6 MB on Android, which a club's seasons outgrow. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [
      ...mod.modResults.filter((item) => item.key !== key),
      { type: 'property', key, value: '200' },
    ];
    return mod;
  });
