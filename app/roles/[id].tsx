import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { navigateBack } from '@/components/layout/navigation';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { RoleActions } from '@/components/roleDetail/RoleActions';
import { RoleHistory } from '@/components/roleDetail/RoleHistory';
import { findRole } from '@/domain/lookups';
import { useFocusedDocument } from '@/hooks/useFocusedDocument';

export default function RoleDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const document = useFocusedDocument();
  const role = findRole(document, id);
  const [initialRoleId] = useState(role?.id);
  const isDeleted = !role && initialRoleId === id;
  const isFocused = useIsFocused();

  useEffect(() => {
    // While another screen is on top, going back would close that one instead.
    if (isDeleted && isFocused) navigateBack();
  }, [isDeleted, isFocused]);

  if (!role) return isDeleted ? <Screen /> : <NotFoundScreen />;
  return (
    <Screen>
      <ScreenHeader actions={<RoleActions role={role} />} />
      <RoleHistory document={document} role={role} />
    </Screen>
  );
}
