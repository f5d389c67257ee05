module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'transform-inline-environment-variables',
      { include: ['RINGWELL_API_URL', 'RINGWELL_RING'] },
    ],
    'react-native-worklets/plugin',
  ],
};
