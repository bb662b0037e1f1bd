import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/useSheet';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { type Sandbox, SCENARIO_NAMES, type ScenarioName } from '@/dev/sandbox';
import { useOpenOverlay } from '@/hooks/useOverlay';

interface DevMenuProps {
  sandbox: Sandbox;
  /** Extra commands by label. */
  commands?: Record<string, () => void>;
}

function DevMenuSheet({ sandbox, commands }: DevMenuProps): ReactElement {
  const sheet = useSheet();
  const allCommands = { 'Fail the next write': sandbox.failNextWrite, ...commands };

  async function loadScenario(name: ScenarioName | null): Promise<void> {
    await sandbox.selectScenario(name);
    await reloadAppAsync();
  }

  return (
    <Sheet controller={sheet} title="Dev menu">
      <Field label="Sample data">
        <View className="flex-row flex-wrap gap-2">
          <Chip icon="lock" label="Real data" onPress={() => loadScenario(null)} />
          {SCENARIO_NAMES.map((name) => (
            <Chip key={name} label={name} onPress={() => loadScenario(name)} />
          ))}
        </View>
      </Field>
      {Object.entries(allCommands).map(([label, runCommand]) => (
        <Button
          key={label}
          variant="secondary"
          label={label}
          onPress={() => {
            runCommand();
            sheet.close();
          }}
        />
      ))}
    </Sheet>
  );
}

/** A handle in the left screen margin that opens the dev menu. */
export function DevMenu(props: DevMenuProps): ReactElement {
  const openOverlay = useOpenOverlay();
  return (
    <Pressable
      role="button"
      aria-label="Dev menu"
      style={{ position: 'absolute', left: 0, top: '45%', paddingVertical: 16 }}
      onPress={() => openOverlay(<DevMenuSheet {...props} />)}
    >
      <Icon name="settings" size={16} />
    </Pressable>
  );
}
