import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EntryListHeading } from './EntryListHeading';
import { EntryMenuSheet } from './EntryMenuSheet';
import { EntryRow } from './EntryRow';
import { ExportResultCard } from './ExportResultCard';
import { PackFieldsForm } from './PackFieldsForm';
import { ReorderableList } from './reorder/ReorderableList';
import { useAddEntries } from './useAddEntries';
import { useEntryActions } from './useEntryActions';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useListScrolling } from './useListScrolling';
import { usePackDraft } from './usePackDraft';
import { usePackExport } from './usePackExport';
import { formatVersion } from '../../core/pack/packVersion';
import type { PackOutline } from '../../core/pack/types';
import { Button } from '../../ui/Button';
import { BackButton, Header } from '../../ui/Header';
import { ProgressOverlay } from '../../ui/ProgressOverlay';
import { Screen } from '../../ui/Screen';
import { MAX_CONTENT_WIDTH, SPACING } from '../../ui/theme';
import { useIsShortLandscape } from '../../ui/useIsShortLandscape';
import { useTask } from '../../ui/useTask';
import { getPackTitle } from '../packs';
import { SaveFailureNotice, SaveStatus } from '../save-status';

interface PackEditorProps {
  storedPack: PackOutline;
  onMoveEntry: (fromIndex: number, toIndex: number) => void;
}

export function PackEditor({ storedPack, onMoveEntry }: PackEditorProps): ReactElement {
  const draft = usePackDraft(storedPack);
  const { pack, saveState, changeText, retrySave } = draft;
  const { status, runTask } = useTask();
  const actions = useEntryActions(pack.id, runTask);
  const { addActions, openAddMenu, addOverlays } = useAddEntries(pack);
  const { listRef, viewportRef, scrollToFirstError, scrollToFocusedInput } = useListScrolling(
    pack.entries,
  );
  const { exportPack, exportStatus, errors, exportResult, dismissResult } = usePackExport(
    draft,
    scrollToFirstError,
  );
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasButtonsInHeader = useIsShortLandscape();
  const { bottom } = useSafeAreaInsets();
  const [menuEntryId, setMenuEntryId] = useState<string | null>(null);
  const menuIndex = pack.entries.findIndex((entry) => entry.id === menuEntryId);

  const buttons = (
    <View style={styles.buttons}>
      <Button
        isCompact
        icon={Plus}
        label="Add skins"
        onPress={openAddMenu}
        style={!hasButtonsInHeader && styles.addButton}
      />
      <Button
        isCompact
        variant={exportResult ? 'secondary' : 'primary'}
        label="Export .mcpack"
        isBusy={exportStatus !== null}
        onPress={exportPack}
        style={!hasButtonsInHeader && styles.exportButton}
      />
    </View>
  );
  const footer = (exportResult || !hasButtonsInHeader) && (
    <View style={[styles.column, styles.footer]}>
      {exportResult && (
        <ExportResultCard
          key={formatVersion(exportResult.version)}
          result={exportResult}
          onDismiss={dismissResult}
        />
      )}
      {!hasButtonsInHeader && buttons}
    </View>
  );
  const bottomInset = footer ? 0 : bottom;

  return (
    <Screen
      overlayInset={bottomInset}
      avoidsKeyboard
      header={
        <Header
          title={getPackTitle(pack)}
          subtitle={<SaveStatus status={saveState.status} />}
          leading={<BackButton parentHref="/packs" />}
        >
          {hasButtonsInHeader && buttons}
        </Header>
      }
      // On a small phone the footer would take the space that the keyboard leaves for the field.
      footer={!isKeyboardVisible && footer}
    >
      <SaveFailureNotice saveState={saveState} onRetry={retrySave} />
      <View ref={viewportRef} onLayout={scrollToFocusedInput} style={styles.viewport}>
        <ReorderableList
          listRef={listRef}
          items={pack.entries}
          keyExtractor={(entry) => entry.id}
          onReorder={onMoveEntry}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: SPACING.md + bottomInset }}
          ListHeaderComponent={
            <View style={[styles.column, styles.form]}>
              <PackFieldsForm
                fields={pack}
                errors={errors}
                onChangeText={changeText}
                onFocus={scrollToFocusedInput}
              />
              <EntryListHeading
                pack={pack}
                errorText={errors?.fields.entries}
                actions={actions}
                addActions={addActions}
              />
            </View>
          }
          renderRow={(entry, index, isLifted) => (
            <View style={[styles.column, styles.row]}>
              <EntryRow
                {...entry}
                packId={pack.id}
                index={index}
                errorText={errors?.entryNames[entry.id]}
                isLifted={isLifted}
                actions={actions}
                onChangeText={changeText}
                onFocus={scrollToFocusedInput}
                onOpenMenu={setMenuEntryId}
              />
            </View>
          )}
        />
      </View>
      {menuIndex >= 0 && (
        <EntryMenuSheet
          entries={pack.entries}
          index={menuIndex}
          actions={actions}
          onMove={onMoveEntry}
          onDismiss={() => setMenuEntryId(null)}
        />
      )}
      {addOverlays}
      <ProgressOverlay status={exportStatus ?? status} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
  },
  form: { gap: SPACING.md, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  row: { paddingVertical: SPACING.xs },
  footer: { gap: SPACING.md, paddingVertical: SPACING.md },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  addButton: { flexGrow: 1, flexShrink: 1, minHeight: 50, paddingHorizontal: SPACING.sm },
  exportButton: { flexGrow: 3, flexShrink: 1, minHeight: 50, paddingHorizontal: SPACING.sm },
});
