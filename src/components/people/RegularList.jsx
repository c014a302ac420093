import { EmptyState, Pending } from '@/components/common/EmptyState';
import { Hint, SearchField } from '@/components/common/Field';
import { ScreenList } from '@/components/common/Screen';
import { useTexts } from '@/hooks/useTexts';

/** Regulars under a search box. `empty` is the EmptyState for when there are none at all. */
export function RegularList({ search, pending, tools, empty, renderItem }) {
  const { t } = useTexts();
  if (pending) return <Pending {...pending} />;
  if (search.total === 0) return <ScreenList items={[]} empty={<EmptyState {...empty} />} />;
  return (
    <ScreenList
      items={search.found}
      renderItem={renderItem}
      empty={<Hint center>{t('common.noMatch')}</Hint>}
      header={
        <>
          <SearchField value={search.query} onChange={search.setQuery} />
          {tools}
        </>
      }
    />
  );
}
