const { getDefaultConfig } = require('expo/metro-config');
const production = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [production.projectRoot];
config.transformer.getTransformOptions = production.transformer.getTransformOptions;

module.exports = config;
