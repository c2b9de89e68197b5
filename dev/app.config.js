const rootConfig = require('../app.json');

// Asset paths are relative to the project root, which is one directory deeper here.
module.exports = JSON.parse(JSON.stringify(rootConfig).replaceAll('"./assets/', '"../assets/'));
