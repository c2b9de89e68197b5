import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { IconSource } from './Icon';
import { IconButton } from './IconButton';
import { MIN_TARGET_SIZE, useTheme } from './theme';

interface HeaderTaskButtonProps {
  icon: IconSource;
  /** The accessible name. */
  label: string;
  isBusy: boolean;
  onPress: () => void;
}

/** A header control that a spinner replaces while its task runs. */
export function HeaderTaskButton({ isBusy, ...props }: HeaderTaskButtonProps): ReactElement {
  const { colors } = useTheme();
  if (!isBusy) return <IconButton {...props} color="onMat" />;
  return (
    <ActivityIndicator
      aria-label={props.label}
      color={colors.onMat}
      style={{ width: MIN_TARGET_SIZE }}
    />
  );
}
