import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { createSkinCopy } from './createSkinCopy';
import type { PreviewRoute } from './previewRoute';
import type { SkinTexture } from '../../core/skin/types';
import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { SPACING } from '../../ui/theme';
import { useTask } from '../../ui/useTask';

interface PreviewActionsProps {
  route: PreviewRoute;
  name: string;
  /** In the selected model, with unpainted pixels still unpainted. */
  texture: SkinTexture;
  onSavePng: () => void;
  onAddToPack: () => void;
}

export function PreviewActions({
  route,
  name,
  texture,
  onSavePng,
  onAddToPack,
}: PreviewActionsProps): ReactElement {
  const services = useServices();
  const { status, runTask } = useTask();
  // The copy can be stored before the second tap of a double tap, while the screen is still here.
  const hasCopiedRef = useRef(false);

  async function editCopy(): Promise<void> {
    if (hasCopiedRef.current) return;
    const { id } = await createSkinCopy(services, route, { ...texture, name });
    hasCopiedRef.current = true;
    // Back from the editor must not show the unedited original, which would look like lost work.
    router.replace({ pathname: '/skins/[id]', params: { id } });
  }

  return (
    <>
      <View style={styles.row}>
        <Button
          isCompact
          icon={Download}
          label="Save PNG"
          onPress={onSavePng}
          style={styles.button}
        />
        <Button
          isCompact
          icon={PackagePlus}
          label="Add to pack"
          onPress={onAddToPack}
          style={styles.button}
        />
      </View>
      <Button
        variant="primary"
        icon={Paintbrush}
        label="Edit copy"
        isBusy={status !== null}
        onPress={() => void runTask('Copying', editCopy)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, marginTop: 'auto' },
  button: { flex: 1, paddingHorizontal: SPACING.xs },
});
