const { generateSW } = require('workbox-build');

// Precaches the exported web app, so that it opens with no connection.
generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*.{html,js,ttf}', '*.{png,ico,webmanifest}'],
  // The default would skip the fonts, which Expo exports under a node_modules path.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  swDest: 'dist/sw.js',
  importScripts: ['notification-click.js'],
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/health$/],
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  sourcemap: false,
});
