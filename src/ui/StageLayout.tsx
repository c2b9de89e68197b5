import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from './theme';

interface StageLayoutProps {
  /** Without one, the `Screen` must have a footer, which covers the bottom inset. */
  sidePanel: ReactNode;
  /** The GL view. It stays mounted when a rotation adds or removes the panel. */
  children: ReactNode;
}

/** Fills a `Screen` with a stage and a panel, whose backgrounds extend into the insets. */
export function StageLayout({ sidePanel, children }: StageLayoutProps): ReactElement {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  const stageInsets = sidePanel ? { paddingBottom: bottom } : { paddingRight: right };
  return (
    <View style={[styles.row, { marginLeft: -left, marginRight: -right }]}>
      <View style={[styles.stage, { paddingLeft: left }, stageInsets]}>{children}</View>
      {sidePanel ? (
        <View style={[styles.panel, { paddingRight: right, paddingBottom: bottom }]}>
          {sidePanel}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flex: 1, flexDirection: 'row' },
  stage: { flex: 1, backgroundColor: colors.stage },
  panel: { flexDirection: 'row', backgroundColor: colors.surface },
}));
