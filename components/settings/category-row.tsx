import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, TextButton } from '@/components/ui/button';
import { Input } from '@/components/ui/field';
import { Message } from '@/components/ui/message';
import { showUndo } from '@/components/ui/snackbar';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { Category } from '@/db/categories';
import { useWrites } from '@/hooks/queries/use-writes';
import { describeWriteFailure } from '@/libs/refusal';

type Props = {
  category: Category;
  /** What has been typed, while the category is being renamed. */
  newName: string | null;
  onNewName: (text: string | null) => void;
};

export function CategoryRow({ category: { id, name }, newName, onNewName }: Props) {
  const { renameCategory, deleteCategory, putCategoryBack } = useWrites();
  // A row that scrolls back into view half renamed must not take the focus.
  const [takesFocus, setTakesFocus] = useState(false);
  const [error, setError] = useState<string | null>(null);

  const fail = (cause: unknown) => setError(describeWriteFailure(cause));
  function edit(text: string | null) {
    onNewName(text);
    setTakesFocus(true);
    setError(null);
  }
  const save = () => void renameCategory(id, newName ?? name).then(() => edit(null), fail);
  function remove() {
    deleteCategory(id).then((deleted) => {
      if (deleted) showUndo(id, `Deleted “${name}”`, () => putCategoryBack(deleted));
    }, fail);
  }

  return (
    <View style={styles.container}>
      {newName === null ? (
        <View style={styles.display}>
          <Text style={styles.name}>{name}</Text>
          <IconButton label={`Rename ${name}`} icon="edit-2" size={18} onPress={() => edit(name)} />
          <IconButton
            label={`Delete ${name}`}
            icon="trash-2"
            color="danger"
            size={18}
            isGuarded
            onPress={remove}
          />
        </View>
      ) : (
        <Input
          label="Category name"
          autoFocus={takesFocus}
          returnKeyType="done"
          isInvalid={error !== null}
          value={newName}
          onChangeText={edit}
          onSubmitEditing={save}
          style={styles.input}
        />
      )}
      {error && (
        <View style={styles.error}>
          <Message tone="error">{error}</Message>
        </View>
      )}
      {newName !== null && (
        <View style={styles.actions}>
          <TextButton label="Cancel" isGuarded onPress={() => edit(null)} />
          <TextButton label="Save" isBold isGuarded onPress={save} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xs },
  display: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.md },
  name: { flex: 1, paddingVertical: spacing.sm },
  input: { marginVertical: spacing.sm },
  error: { paddingBottom: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xl,
  },
});
