import { Text } from './text';
import { useAnnouncement } from './use-announcement';

const TONE_COLORS = { error: 'danger', warning: 'warning', note: 'secondary' } as const;

/** A line beside a field or row. Errors and warnings are spoken as they appear. */
export function Message({ tone, children }: { tone: keyof typeof TONE_COLORS; children: string }) {
  useAnnouncement(tone === 'note' ? null : children);
  return (
    <Text
      variant="detail"
      color={TONE_COLORS[tone]}
      role={tone === 'error' ? 'alert' : undefined}
      aria-live={tone === 'note' ? undefined : 'polite'}
    >
      {children}
    </Text>
  );
}
