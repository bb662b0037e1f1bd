import AsyncStorage from '@react-native-async-storage/async-storage';

import { DevMenu } from '@/dev/DevMenu';
import { createSandbox } from '@/dev/sandbox';
import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/deviceServices';

export function startOnDevice(): void {
  const sandbox = createSandbox(createDeviceServices(), AsyncStorage);
  registerApp(sandbox.services, () => <DevMenu sandbox={sandbox} />);
}
