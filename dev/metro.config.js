const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');
const production = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [production.projectRoot];
config.transformer.getTransformOptions = production.transformer.getTransformOptions;
// A web build inlines the Expo config into a cached module, so changed settings must invalidate the cache.
config.cacheVersion = getConfig(__dirname).exp.extra.settingsJson;

module.exports = config;
