import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod, XML } from 'expo/config-plugins';

/**
 * Removes Android permissions from release builds only, through a manifest overlay.
 * `android.blockedPermissions` would also remove them from debug builds, which need Metro.
 */
const withoutReleasePermissions: ConfigPlugin<{ permissions: string[] }> = (
  config,
  { permissions },
) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const outputDirectory = path.join(mod.modRequest.platformProjectRoot, 'app/src/release');
      const manifest = {
        $: {
          'xmlns:android': 'http://schemas.android.com/apk/res/android',
          'xmlns:tools': 'http://schemas.android.com/tools',
        },
        'uses-permission': permissions.map((name) => ({
          $: { 'android:name': name, 'tools:node': 'remove' },
        })),
      };
      await mkdir(outputDirectory, { recursive: true });
      await XML.writeXMLAsync({
        path: path.join(outputDirectory, 'AndroidManifest.xml'),
        xml: { manifest },
      });
      return mod;
    },
  ]);

export default withoutReleasePermissions;
