import type { ReactElement } from 'react';
import { Image, type StyleProp, View, type ViewStyle } from 'react-native';

import { GridLines } from './GridLines';
import { createThemedStyles } from './theme';

interface ThumbnailTileProps {
  /** Undefined while the image loads. */
  uri: string | undefined;
  /** Must give the tile its size. */
  style: StyleProp<ViewStyle>;
}

/** Shows a skin's thumbnail on mat grid lines. It is decorative; the control around it has the name. */
export function ThumbnailTile({ uri, style }: ThumbnailTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, style]}>
      <GridLines color="tileLine" />
      {uri !== undefined && (
        <Image
          // A native image keeps its previous bitmap while it decodes the next one.
          key={uri}
          testID="thumbnail"
          source={{ uri }}
          fadeDuration={0}
          resizeMode="contain"
          style={styles.figure}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { overflow: 'hidden', backgroundColor: colors.tile, pointerEvents: 'none' },
  figure: { position: 'absolute', top: '6%', left: '6%', width: '88%', height: '88%' },
}));
