import { Platform, StyleSheet, View } from 'react-native';

import { Card, cardStyles, Section } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Message } from '@/components/ui/message';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

import { useBackup } from './use-backup';

const FOLDER_HINT = Platform.select({
  android: 'Pick a folder such as Documents. Android refuses Downloads.',
});

type RowProps = { label: string; hint?: string; icon: IconName; onPress: () => void };

function Row({ label, hint, icon, onPress }: RowProps) {
  return (
    <Touchable aria-label={label} accessibilityHint={hint} style={cardStyles.row} onPress={onPress}>
      <View style={styles.label}>
        <Text>{label}</Text>
        {hint && <Message tone="note">{hint}</Message>}
      </View>
      <Icon name={icon} color="accent" />
    </Touchable>
  );
}

export function BackupSettings() {
  const { backUp, restore, explanation } = useBackup();
  return (
    <Section title="Backup">
      <Card>
        <Row label="Back up to a file" hint={FOLDER_HINT} icon="upload" onPress={backUp} />
        <Row label="Restore from a file" icon="download" onPress={restore} />
      </Card>
      {explanation && <Message tone={explanation.tone}>{explanation.text}</Message>}
      <Message tone="note">
        The file holds every project, Trash included. It is not encrypted, so keep it somewhere
        private.
      </Message>
    </Section>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
