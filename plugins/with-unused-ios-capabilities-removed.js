const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** expo-notifications adds the entitlement, but every notification is local. */
function withoutPushEntitlement(appConfig) {
  return withEntitlementsPlist(appConfig, (config) => {
    delete config.modResults['aps-environment'];
    return config;
  });
}

/** expo-task-manager adds the mode, but the only task is for location. */
function withoutBackgroundFetch(appConfig) {
  return withInfoPlist(appConfig, (config) => {
    config.modResults.UIBackgroundModes =
      config.modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return config;
  });
}

/** Must be first in `plugins`: the changes of earlier plugins are applied last. */
module.exports = (config) =>
  withoutBackgroundFetch(withoutPushEntitlement(config));
