import productionConfig from '../frontend/app.json';

export default {
  ...productionConfig.expo,
  name: 'Shiftlark Dev',
  slug: 'shiftlark-dev',
  platforms: ['ios', 'android', 'web'],
};
