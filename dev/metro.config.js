const { availableParallelism } = require("node:os");
const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// Metro would use only one core of a two-core machine.
config.maxWorkers = availableParallelism();
config.watchFolders = [path.resolve(__dirname, "..")];
// expo-sqlite's browser build loads SQLite as WebAssembly.
config.resolver.assetExts.push("wasm");

module.exports = config;
