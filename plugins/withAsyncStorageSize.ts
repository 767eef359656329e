import { type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Raises AsyncStorage's total size limit on Android, which is 6 MB by default. */
const withAsyncStorageSize: ConfigPlugin<{ sizeInMegabytes: number }> = (
  config,
  { sizeInMegabytes },
) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(
        (item) => item.type !== 'property' || item.key !== PROPERTY_KEY,
      ),
      { type: 'property', key: PROPERTY_KEY, value: String(sizeInMegabytes) },
    ];
    return gradleConfig;
  });

export default withAsyncStorageSize;
