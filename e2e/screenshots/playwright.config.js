const { defineConfig } = require('@playwright/test');

const baseConfig = require('../../playwright.config');

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

const projects = ['en', 'es'].flatMap((locale) =>
  ['light', 'dark'].flatMap((colorScheme) =>
    VIEWPORTS.map((viewport) => ({
      name: `${locale}-${colorScheme}-${viewport.width}`,
      use: { locale, colorScheme, viewport, deviceScaleFactor: 2 },
    })),
  ),
);

module.exports = defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'capture.js',
  outputDir: '../../test-results',
  workers: 4,
  reporter: 'dot',
  projects,
  webServer: baseConfig.webServer.map((server) => ({ ...server, cwd: '../..' })),
});
