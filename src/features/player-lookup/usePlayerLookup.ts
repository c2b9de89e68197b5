import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useSWRConfig } from 'swr';
import { ValidationError } from 'yup';

import { describeLookupError } from './describeLookupError';
import { getPlayerSkinKey, loadPlayerSkin } from './usePlayerSkin';
import { CodedError } from '../../core/CodedError';
import { parseLookupInput } from '../../core/contracts/lookupInput';
import { useServices } from '../../services/useServices';
import type { ErrorDescription } from '../../ui/describeError';
import { useTask } from '../../ui/useTask';

interface LookupFailure extends ErrorDescription {
  /** The text is neither a name nor a UUID, so no request was sent. */
  isInputInvalid: boolean;
}

interface PlayerLookup {
  isBusy: boolean;
  failure: LookupFailure | null;
  clearFailure: () => void;
  /** Opens Skin Preview for the name or UUID in `text`, or sets `failure`. */
  lookUpPlayer: (text: string) => void;
}

/** Rethrows an unexpected error. */
function createFailure(error: unknown): LookupFailure {
  if (ValidationError.isError(error)) return { title: error.message, isInputInvalid: true };
  if (error instanceof CodedError) return { ...describeLookupError(error), isInputInvalid: false };
  throw error;
}

export function usePlayerLookup(): PlayerLookup {
  const { playerSkinSource } = useServices();
  const { mutate } = useSWRConfig();
  const navigation = useNavigation();
  const { status, runTask } = useTask();
  const [failure, setFailure] = useState<LookupFailure | null>(null);

  async function openPlayerPreview(text: string): Promise<void> {
    const { kind, value } = parseLookupInput(text);
    const uuid = kind === 'uuid' ? value : await playerSkinSource.fetchUuid(value);
    // The user may leave the screen during a slow request.
    if (!navigation.isFocused()) return;
    const skin = await loadPlayerSkin(playerSkinSource, uuid);
    await mutate(getPlayerSkinKey(uuid), skin, { revalidate: false });
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();
    router.navigate({ pathname: '/preview', params: { source: 'player', id: uuid } });
  }

  return {
    isBusy: status !== null,
    failure,
    clearFailure: () => setFailure(null),
    lookUpPlayer: (text) =>
      void runTask('Looking up', async () => {
        setFailure(null);
        try {
          await openPlayerPreview(text);
        } catch (error) {
          const nextFailure = createFailure(error);
          setFailure(nextFailure);
          AccessibilityInfo.announceForAccessibility(nextFailure.title);
        }
      }),
  };
}
