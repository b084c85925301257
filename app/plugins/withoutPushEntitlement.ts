import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/**
 * expo-notifications and expo-widgets add the push entitlement, which local notifications do not need.
 * Mods run in reverse order, so list this plugin before both.
 */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withoutPushEntitlement;
