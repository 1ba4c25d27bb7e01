const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * Removes two iOS capabilities that libraries add and App Review asks about: push notifications
 * (reminders are local) and background fetch (the only background task is location).
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutUnusedCapabilities(config) {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return withInfoPlist(configWithoutPush, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
};
