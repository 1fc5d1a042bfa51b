const resolveWithoutNativeWorklets = require('react-native-worklets/jest/resolver');

// Jest has no XMLHttpRequest, so the network clients resolve to their Node builds.
const networkPackagePattern = /^(axios|socket\.io-client|engine\.io-client|ws)$/;

module.exports = function resolveModule(request, options) {
  const conditions = networkPackagePattern.test(request)
    ? ['node', 'require', 'default']
    : options.conditions;
  return resolveWithoutNativeWorklets(request, { ...options, conditions });
};
