export default {
  // zustand's middleware reads `import.meta`, which a classic script in a browser cannot parse.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
};
