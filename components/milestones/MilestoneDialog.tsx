import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { Confetti } from '@/components/milestones/Confetti';
import { Medal } from '@/components/milestones/Medal';
import { Dialog } from '@/components/overlays/Dialog';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { getTintColor } from '@/constants/colorUtils';
import { MEDAL_STYLES } from '@/constants/milestones';
import type { MilestoneKey } from '@/domain/milestones';
import { useCloseOverlay } from '@/hooks/useOverlay';
import { translate } from '@/i18n/translate';
import { useIsMotionReduced } from '@/providers/MotionProvider';
import { useServices } from '@/providers/ServicesProvider';

const HALO_ALPHA = 0.1;

function MedalWithHalo({ milestoneKey }: { milestoneKey: MilestoneKey }): ReactElement {
  const [, haloColor] = MEDAL_STYLES[milestoneKey].gradient;
  const haloStyle = { backgroundColor: getTintColor(haloColor, HALO_ALPHA) };
  return (
    <View className="mb-1 items-center gap-4">
      <View className="rounded-full p-3" style={haloStyle}>
        <View className="rounded-full p-2.5" style={haloStyle}>
          <Medal milestoneKey={milestoneKey} size={104} />
        </View>
      </View>
      <Text variant="caption" font="semibold" color="streak">
        {translate('milestones.overline')}
      </Text>
    </View>
  );
}

interface MilestoneDialogProps {
  milestoneKey: MilestoneKey;
  /** Called after the dialog has closed. */
  onDismiss: () => void;
}

export function MilestoneDialog({ milestoneKey, onDismiss }: MilestoneDialogProps): ReactElement {
  const { haptics } = useServices();
  const closeOverlay = useCloseOverlay();
  const isMotionReduced = useIsMotionReduced();
  useEffect(() => haptics.playSuccess(), [haptics]);

  function dismissDialog(): void {
    closeOverlay();
    onDismiss();
  }

  return (
    <>
      <Dialog
        testID="milestone-overlay"
        title={translate(`milestones.items.${milestoneKey}.title`)}
        message={translate(`milestones.items.${milestoneKey}.message`)}
        illustration={<MedalWithHalo milestoneKey={milestoneKey} />}
        onDismiss={dismissDialog}
      >
        <Button label={translate('milestones.dismiss')} onPress={dismissDialog} />
      </Dialog>
      {!isMotionReduced && <Confetti />}
    </>
  );
}
