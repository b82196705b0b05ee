const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { version } = require('./package.json');

const config = getDefaultConfig(__dirname);

// A release has these written into its code, and Metro's cache would not notice a change in them.
if (process.env.NODE_ENV === 'production') {
  config.cacheVersion = `${version} ${process.env.EXPO_PUBLIC_API_URL ?? ''}`;
}

// Thousands of uploads and pictures, which Metro would otherwise read and watch.
const escaped = (path) => path.replace(/[^\w]/g, '\\$&');
config.resolver.blockList.push(new RegExp(`^${escaped(join(__dirname, 'var'))}\\b`));

module.exports = config;
