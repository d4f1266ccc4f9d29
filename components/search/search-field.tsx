import { useAtom, useSetAtom } from 'jotai';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Input } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { sizes, spacing } from '@/constants/theme';
import { searchNowAtom, searchTextAtom } from '@/hooks/state/list';
import { MAX_QUERY_LENGTH } from '@/libs/search/query';

export function SearchField() {
  const [text, setText] = useAtom(searchTextAtom);
  const searchNow = useSetAtom(searchNowAtom);

  return (
    <View style={styles.container}>
      <Input
        label="Search projects"
        placeholder="Search, or try “due friday”"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => searchNow()}
        maxLength={MAX_QUERY_LENGTH}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        style={styles.input}
      />
      <View style={[styles.adornment, styles.leading]}>
        <Icon name="search" color="secondary" size={18} />
      </View>
      {text !== '' && (
        <View style={[styles.adornment, styles.trailing]}>
          <IconButton
            label="Erase search text"
            icon="x-circle"
            color="secondary"
            size={18}
            onPress={() => searchNow('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: spacing.lg },
  input: { paddingStart: sizes.touch - spacing.xs, paddingEnd: sizes.touch },
  adornment: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  leading: { start: spacing.md, pointerEvents: 'none' },
  trailing: { end: 0 },
});
