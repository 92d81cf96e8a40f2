const { expo } = require('../app.json');

// Asset paths are relative to the project root, which is dev/ here.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./src/', '"../src/'));

module.exports = { ...config, platforms: [...config.platforms, 'web'] };
