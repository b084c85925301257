import { type ConfigPlugin, withStringsXml } from 'expo/config-plugins';

/**
 * react-native-android-widget marks its strings as untranslatable, and Android's lint rejects translations of
 * such a string. List this plugin before that one, so that it runs after it.
 */
const withTranslatableWidgetStrings: ConfigPlugin = (config) =>
  withStringsXml(config, (modConfig) => {
    for (const { $: attributes } of modConfig.modResults.resources.string ?? []) {
      if (attributes.name.startsWith('widget_')) delete attributes.translatable;
    }
    return modConfig;
  });

export default withTranslatableWidgetStrings;
