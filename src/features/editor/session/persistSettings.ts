import { createAutosaver } from '../../../core/createAutosaver';
import { parseEditorSettings } from '../../../core/editor/editorSettings';
import {
  editorActions,
  type EditorStore,
  selectSettings,
} from '../../../core/editor/editSessionSlice';
import type { SettingsRepository } from '../../../storage/settingsRepository';

const SETTINGS_KEY = 'editor';

/** Loads the stored settings into `store`, then saves each later change. Never rejects. */
export async function persistSettings(
  store: EditorStore,
  settingsRepository: SettingsRepository,
): Promise<void> {
  // Unreadable settings must not prevent a skin from opening.
  const storedValue = await settingsRepository.getSetting(SETTINGS_KEY).catch(() => undefined);
  store.dispatch(editorActions.updateSettings(parseEditorSettings(storedValue)));

  let settings = selectSettings(store.getState());
  const autosaver = createAutosaver(() => settingsRepository.saveSetting(SETTINGS_KEY, settings));
  store.subscribe(() => {
    const nextSettings = selectSettings(store.getState());
    if (nextSettings === settings) return;
    settings = nextSettings;
    autosaver.markChanged();
  });
}
