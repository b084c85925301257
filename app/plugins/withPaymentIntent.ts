import { type ConfigPlugin, IOSConfig } from 'expo/config-plugins';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const INTENT_FILE_NAME = 'LogPaymentIntent.swift';

/** Compiles the App Intent into the app's own target, where Xcode looks for intents, rather than a pod. */
const withPaymentIntent: ConfigPlugin = (config) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: INTENT_FILE_NAME,
    contents: readFileSync(join(__dirname, '../modules/payment-queue', INTENT_FILE_NAME), 'utf8'),
    overwrite: true,
  });

export default withPaymentIntent;
