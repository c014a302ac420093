import { useMemo, useState } from 'react';
import { searchPeople } from '../people.rules';

export function useSearch(people) {
  const [query, setQuery] = useState('');
  const found = useMemo(() => searchPeople(people, query), [people, query]);
  return { query, setQuery, found, total: people.length };
}
