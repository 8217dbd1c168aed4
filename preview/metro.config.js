const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

const WEB_TWINS = {
  'react-native': 'react-native-web',
  [phoneConfig.transformer.assetRegistryPath]: 'react-native-web/dist/modules/AssetRegistry',
};

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    resolveRequest: (context, name, platform) =>
      context.resolveRequest({ ...context, preferNativePlatform: false }, WEB_TWINS[name] ?? name, platform),
  },
  transformer: { babelTransformerPath: require.resolve('./webTransformer') },
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
  reporter: { update: () => {} },
});
