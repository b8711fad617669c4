module.exports = {
  name: 'Emume',
  slug: 'emume-dev',
  scheme: 'emume-dev',
  version: require('../package.json').version,
  userInterfaceStyle: 'automatic',
  platforms: ['web'],
  web: { output: 'single', favicon: '../assets/images/icon.png' },
};
