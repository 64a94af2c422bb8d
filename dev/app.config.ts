import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Onglai',
  slug: 'onglai-dev',
  scheme: 'onglai',
  platforms: ['web'],
  userInterfaceStyle: 'dark',
  web: { output: 'single', favicon: '../assets/icons/icon.png' },
};

export default config;
