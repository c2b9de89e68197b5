import Search from 'lucide-react-native/icons/search';
import User from 'lucide-react-native/icons/user';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlayerLookup } from './usePlayerLookup';
import { useServices } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { BackButton, Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { MAX_CONTENT_WIDTH, SPACING } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';

export function PlayerLookupScreen(): ReactElement {
  const { examplePlayerNames = [] } = useServices();
  const { bottom } = useSafeAreaInsets();
  const { isBusy, failure, clearFailure, lookUpPlayer } = usePlayerLookup();
  const [text, setText] = useState('');
  useAnnouncement(failure?.isInputInvalid ? undefined : failure?.title);

  return (
    <Screen
      avoidsKeyboard
      header={<Header title="Player Lookup" leading={<BackButton parentHref="/skins" />} />}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.lg }]}
      >
        <TextField
          label="Player name or UUID"
          helperText="Use a Java Edition name, not a Bedrock gamertag."
          errorText={failure?.isInputInvalid ? failure.title : undefined}
          icon={User}
          value={text}
          onChangeText={(nextText) => {
            setText(nextText);
            clearFailure();
          }}
          onSubmitEditing={() => lookUpPlayer(text)}
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
        />
        {failure && !failure.isInputInvalid && (
          <Banner title={failure.title} detail={failure.detail} />
        )}
        <Button
          variant="primary"
          icon={Search}
          label="Look up"
          isBusy={isBusy}
          onPress={() => lookUpPlayer(text)}
        />
        {examplePlayerNames.length > 0 && (
          <View style={styles.examples}>
            <Text variant="smallLabel" color="textMuted">
              Examples
            </Text>
            <View style={styles.chips}>
              {examplePlayerNames.map((name) => (
                <Chip
                  key={name}
                  label={name}
                  disabled={isBusy}
                  onPress={() => {
                    setText(name);
                    lookUpPlayer(name);
                  }}
                />
              ))}
            </View>
          </View>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  examples: { gap: SPACING.sm, marginTop: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
