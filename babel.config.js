// Worklets run on the main thread in a browser, so their serialised source is dead code there.
const WEB_WORKLETS_PLUGIN = [
  'react-native-worklets/plugin',
  { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
];

export default function createBabelConfig(api) {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    // zustand's middleware reads `import.meta`, which a classic script in a browser cannot parse.
    presets: [['babel-preset-expo', { unstable_transformImportMeta: true, worklets: !isWeb }]],
    plugins: isWeb ? [WEB_WORKLETS_PLUGIN] : [],
    // Jest runs CommonJS, where the `import()` of on-demand screens is not available.
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  };
}
