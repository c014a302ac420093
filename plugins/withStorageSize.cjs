const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

/** Android caps AsyncStorage at 6 MB unless told otherwise. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((property) => property.key !== key);
    gradle.modResults = [...others, { type: 'property', key, value: '256' }];
    return gradle;
  });
