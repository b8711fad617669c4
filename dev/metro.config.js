const config = require('../config/metro')(__dirname);

config.watchFolders = [require('node:path').resolve(__dirname, '..')];

module.exports = config;
