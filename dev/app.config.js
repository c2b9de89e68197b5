const rootConfig = require('../app.json');

// Asset paths are relative to the project root, which is one directory deeper here.
module.exports = JSON.parse(JSON.stringify(rootConfig).replaceAll('"./assets/', '"../assets/'));
// The favicon generator resolves a relative path against the working directory.
module.exports.expo.web.favicon = require.resolve('../assets/favicon.png');
