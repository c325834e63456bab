const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage's database on Android holds 6 MB by default, which is about 25 scans of 60 dishes. */
const DATABASE_SIZE_MB = 256;

module.exports = function withAsyncStorageLimit(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB)
    );
    return gradleConfig;
  });
};
