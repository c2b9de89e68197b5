const path = require('node:path');

const config = require('../scripts/createMetroConfig')(__dirname);

config.watchFolders.push(path.dirname(__dirname));

module.exports = config;
