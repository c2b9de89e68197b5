import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { AddSkinActions } from './useAddSkinActions';
import { createBlankPixels } from '../../core/skin/pixels';
import type { SkinTexture } from '../../core/skin/types';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { CORNER_RADIUS } from '../../ui/theme';
import { useIsShortLandscape } from '../../ui/useIsShortLandscape';
import { TextureThumbnail } from '../thumbnails';

const BLANK_TEXTURE: SkinTexture = { pixels: createBlankPixels(), model: 'classic' };

/** In a shorter window a figure above the buttons would push them under the "+". */
const MIN_ILLUSTRATED_HEIGHT_DP = 780;

export function NoSkinsState({ actions }: { actions: AddSkinActions }): ReactElement {
  const { height } = useWindowDimensions();
  const hasIllustration = useIsShortLandscape() || height >= MIN_ILLUSTRATED_HEIGHT_DP;
  return (
    <EmptyState
      title="No skins yet"
      illustration={
        hasIllustration && (
          <TextureThumbnail
            texture={BLANK_TEXTURE}
            style={[styles.figure, { maxHeight: height * 0.4 }]}
          />
        )
      }
    >
      {[actions.blank, actions.files, actions.player].map(({ label, icon, onPress }, index) => (
        <Button
          key={label}
          variant={index === 0 ? 'primary' : 'secondary'}
          label={label}
          icon={icon}
          onPress={onPress}
        />
      ))}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  figure: { width: 159, height: 191, borderRadius: CORNER_RADIUS },
});
