import { IconButton } from '@/components/common/Button';
import { EmptyState, Pending } from '@/components/common/EmptyState';
import { FadeIn } from '@/components/common/FadeIn';
import { Hint, SearchField } from '@/components/common/Field';
import { Column, Row } from '@/components/common/Layout';
import { ScreenList } from '@/components/common/Screen';
import { useTexts } from '@/hooks/useTexts';
import { ParticipantRow } from './ParticipantRow';

function Nobody({ list, isOver }) {
  const { t } = useTexts();
  if (list.pending) return <Pending {...list.pending} />;
  if (list.search.total > 0) return <Hint center>{t('common.noMatch')}</Hint>;
  const text = isOver ? 'session.emptyEnded' : 'session.empty';
  return <EmptyState title={t(text)} message={t(`${text}Body`)} />;
}

/** A session's people, below `children`. */
export function ParticipantList({ list, date, isOver, children }) {
  const { t } = useTexts();
  const { search, twins, describe, actions } = list;

  const header = (
    <>
      {children}
      {list.isLong && (
        <Row>
          <Column grow>
            <SearchField value={search.query} onChange={search.setQuery} />
          </Column>
          <IconButton icon="sliders" label={t('session.sort')} onPress={list.chooseOrder} />
        </Row>
      )}
    </>
  );

  return (
    <ScreenList
      items={list.shown}
      header={header}
      empty={<Nobody list={list} isOver={isOver} />}
      renderItem={(person, index) => (
        <FadeIn index={index}>
          <ParticipantRow
            person={person}
            date={date}
            describe={describe}
            hasTwin={twins.has(person.id)}
            actions={actions}
          />
        </FadeIn>
      )}
    />
  );
}
