import { useSetAtom } from 'jotai';

import { Button, TextButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { filterAtom, searchNowAtom, showFilterAtom } from '@/hooks/state/list';
import type { ProjectList } from '@/hooks/queries/use-project-list';
import { useSuggestion } from '@/hooks/queries/use-suggestion';
import type { Filter } from '@/libs/project';
import { pluralize } from '@/libs/text';

export function NoMatches({ list: { view, counts, close } }: { list: ProjectList }) {
  const showFilter = useSetAtom(showFilterAtom);
  const setFilter = useSetAtom(filterAtom);
  const showAll = () => setFilter('all');
  const closeCountInAll = close?.counts.all ?? 0;

  return (
    <EmptyState title="No matches">
      <Button label="Clear" tone="neutral" onPress={() => showFilter('all')} />
      {counts.all > 0 && <TextButton label={`Show ${counts.all} in All`} onPress={showAll} />}
      {counts.all === 0 && closeCountInAll > 0 && close?.rows.length === 0 && (
        <TextButton
          label={`Show ${pluralize(closeCountInAll, 'close match', 'close matches')} in All`}
          onPress={showAll}
        />
      )}
      {close && closeCountInAll === 0 && <DidYouMean filter={view.filter} phrase={view.phrase} />}
    </EmptyState>
  );
}

function DidYouMean({ filter, phrase }: { filter: Filter; phrase: string }) {
  const suggestion = useSuggestion(filter, phrase);
  const searchNow = useSetAtom(searchNowAtom);
  const setFilter = useSetAtom(filterAtom);
  if (!suggestion) return null;

  const accept = () => {
    searchNow(suggestion.text);
    if (!suggestion.isUnderFilter) setFilter('all');
  };
  return <TextButton label={`Did you mean “${suggestion.text}”?`} onPress={accept} />;
}
