require('tsx/cjs');

module.exports = {
  name: 'Emume',
  slug: 'emume-dev',
  scheme: 'emume-dev',
  version: require('../package.json').version,
  userInterfaceStyle: 'automatic',
  platforms: ['web'],
  plugins: [['expo-router', require('../config/router').ROUTER_OPTIONS]],
  web: { output: 'single', favicon: '../assets/images/icon.png' },
};
