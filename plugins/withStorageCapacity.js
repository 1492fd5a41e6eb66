const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '256' };

/** Raises AsyncStorage's Android database limit, which defaults to 6 MB. */
module.exports = (config) =>
  withGradleProperties(config, (modConfig) => {
    const otherProperties = modConfig.modResults.filter(({ key }) => key !== PROPERTY.key);
    return { ...modConfig, modResults: [...otherProperties, PROPERTY] };
  });
