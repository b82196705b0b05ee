export default {
  // zustand's middleware reads `import.meta`, which a classic script in a browser cannot parse.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
  // Jest runs CommonJS, where the `import()` of on-demand screens is not available.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
