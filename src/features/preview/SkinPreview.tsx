import Camera from 'lucide-react-native/icons/camera';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { PictureSheet } from './PictureSheet';
import { PosePicker } from './PosePicker';
import { PreviewActions } from './PreviewActions';
import { PreviewLayout } from './PreviewLayout';
import { getParentHref, type PreviewRoute } from './previewRoute';
import { useModelSelection } from './useModelSelection';
import { usePictureCapture } from './usePictureCapture';
import { createExportedPixels } from '../../core/skin/exportedPixels';
import type { NamedTexture } from '../../core/skin/namedTexture';
import { type PoseId, SkinViewer } from '../../rendering/SkinViewer';
import { Chip } from '../../ui/Chip';
import { BackButton, Header } from '../../ui/Header';
import { HeaderTaskButton } from '../../ui/HeaderTaskButton';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { MODEL_OPTIONS } from '../../ui/skinLabels';
import { DENSE_FONT_SCALE } from '../../ui/Text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { useTask } from '../../ui/useTask';
import { AddToPackSheet } from '../packs';
import { ExportSkinSheet } from '../skin-export';

interface SkinPreviewProps {
  route: PreviewRoute;
  skin: NamedTexture;
}

export function SkinPreview({ route, skin }: SkinPreviewProps): ReactElement {
  const styles = useStyles();
  const { texture, isModelChanged, keepsPixels, selectModel, toggleKeepsPixels } =
    useModelSelection(skin);
  const { captureRef, recordViewSize, capturePicture } = usePictureCapture();
  const { status, runTask } = useTask();
  const [isOuterVisible, setIsOuterVisible] = useState(true);
  const [poseId, setPoseId] = useState<PoseId>('stand');
  const [picture, setPicture] = useState<Uint8Array | null>(null);
  const [openSheet, setOpenSheet] = useState<'export' | 'pack' | null>(null);
  const exportedTexture = useMemo(
    () => ({ pixels: createExportedPixels(texture), model: texture.model }),
    [texture],
  );
  const closeSheet = (): void => setOpenSheet(null);
  const entryInput =
    route.source === 'local' && !isModelChanged
      ? { skinId: route.id }
      : { name: skin.name, texture };

  return (
    <PreviewLayout
      header={
        <Header title={skin.name} leading={<BackButton parentHref={getParentHref(route)} />}>
          <HeaderTaskButton
            icon={Camera}
            label="Take picture"
            isBusy={status !== null}
            onPress={() => void runTask('Taking picture', () => capturePicture().then(setPicture))}
          />
        </Header>
      }
      controls={
        <>
          <PosePicker value={poseId} onChange={setPoseId} />
          <View style={styles.toggles}>
            <SegmentedControl
              label="Model"
              options={MODEL_OPTIONS}
              value={texture.model}
              onChange={selectModel}
              maxFontSizeMultiplier={DENSE_FONT_SCALE}
              style={styles.toggle}
            />
            <View style={styles.toggle}>
              <Chip
                role="switch"
                icon={isOuterVisible ? Eye : EyeOff}
                label="Outer layer"
                isChecked={isOuterVisible}
                onPress={() => setIsOuterVisible(!isOuterVisible)}
              />
            </View>
          </View>
          <PreviewActions
            route={route}
            name={skin.name}
            texture={texture}
            onSavePng={() => setOpenSheet('export')}
            onAddToPack={() => setOpenSheet('pack')}
          />
        </>
      }
    >
      <View testID="preview-stage" onLayout={recordViewSize} style={styles.stage}>
        <SkinViewer
          texture={exportedTexture}
          isOuterVisible={isOuterVisible}
          poseId={poseId}
          captureRef={captureRef}
        />
        {isModelChanged && (
          <Chip
            icon={keepsPixels ? SquareCheck : Square}
            label="Keep pixels"
            accessibilityHint="Changes the model without redrawing the arms"
            isChecked={keepsPixels}
            onPress={toggleKeepsPixels}
            style={styles.keepPixels}
          />
        )}
      </View>
      {openSheet === 'export' && (
        <ExportSkinSheet name={skin.name} texture={texture} onDismiss={closeSheet} />
      )}
      {openSheet === 'pack' && <AddToPackSheet inputs={[entryInput]} onDismiss={closeSheet} />}
      {picture && (
        <PictureSheet
          png={picture}
          skin={skin}
          localSkinId={route.source === 'local' ? route.id : null}
          onDismiss={() => setPicture(null)}
        />
      )}
    </PreviewLayout>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stage: { flex: 1, backgroundColor: colors.stage },
  keepPixels: { position: 'absolute', left: SPACING.sm, bottom: SPACING.sm },
  toggles: { flexDirection: 'row', gap: SPACING.sm },
  // Equal halves, unless large text makes one label need more.
  toggle: { flexGrow: 1, minWidth: '45%' },
}));
