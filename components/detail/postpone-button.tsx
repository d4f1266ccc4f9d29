import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { MenuDialog, MenuRow } from '@/components/ui/dialog';
import { Icon } from '@/components/ui/icon';
import { showUndo, showWriteFailure } from '@/components/ui/snackbar';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useWrites } from '@/hooks/queries/use-writes';
import { useReminderNews } from '@/hooks/runtime/use-reminder-news';
import { nowAtom } from '@/hooks/state/now';
import { useDates } from '@/hooks/state/use-dates';
import { postponed } from '@/libs/deadline';
import type { Project } from '@/libs/project';

const STEPS = [
  { label: 'A day', days: 1, testID: 'postpone-day' },
  { label: 'A week', days: 7, testID: 'postpone-week' },
];

export function PostponeButton({ project }: { project: Project }) {
  const { postponeProject, undoChange } = useWrites();
  const tellNews = useReminderNews();
  const now = useAtomValue(nowAtom);
  const dates = useDates();
  const [isOpen, setOpen] = useState(false);

  function postpone(days: number) {
    setOpen(false);
    postponeProject(project.id, days).then((change) => {
      tellNews(project.id, (news, { deadline }) => {
        const message = `Postponed to ${dates.dateTime(deadline)}. ${news ?? 'It has no reminder'}`;
        showUndo(project.id, message, () => undoChange(change));
      });
    }, showWriteFailure);
  }

  return (
    <>
      <Button label="Postpone" tone="neutral" onPress={() => setOpen(true)} />
      {isOpen && (
        <MenuDialog title="Postpone by" onClose={() => setOpen(false)}>
          <ScrollView alwaysBounceVertical={false}>
            {STEPS.map(({ label, days, testID }) => (
              <MenuRow key={days} testID={testID} onPress={() => postpone(days)}>
                <View style={styles.step}>
                  <Text variant="title">{label}</Text>
                  <Text color="secondary">
                    {dates.dateTime(postponed(project.deadline, days, now))}
                  </Text>
                </View>
                <Icon name="arrow-right" color="accent" />
              </MenuRow>
            ))}
          </ScrollView>
        </MenuDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, gap: spacing.xs },
});
