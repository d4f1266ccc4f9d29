import Constants from 'expo-constants';
import { Platform, View } from 'react-native';

import { Card, cardStyles, Section } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

const WHERE_DATA_LIVES = Platform.select({
  ios: 'Your iPhone’s own backup includes it. Removing the app removes your projects.',
  web: 'Clearing this browser’s site data removes your projects.',
  default: 'Removing the app removes your projects.',
});

export function About() {
  return (
    <Section title="About">
      <Card>
        <Text color="secondary" style={cardStyles.paragraph}>
          {`Your data stays on this device. No account, no analytics, no network. ${WHERE_DATA_LIVES}`}
        </Text>
        <Text color="secondary" style={cardStyles.paragraph}>
          To move to a new phone, back up to a file here, send the file to that phone, and restore
          it there.
        </Text>
        <View accessible style={cardStyles.row}>
          <Text>Version</Text>
          <Text color="secondary">{Constants.expoConfig?.version}</Text>
        </View>
      </Card>
    </Section>
  );
}
