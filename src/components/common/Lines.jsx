import { useState } from 'react';
import { useTexts } from '@/hooks/useTexts';
import { Button } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

const MORE = 100;

/** A plain list of `{ title, detail }` that shows the `first` few and the rest on request. */
export function Lines({ items, toLine, first, detailTone = 'muted' }) {
  const { t } = useTexts();
  const [shown, setShown] = useState(first);
  const left = items.length - shown;
  return (
    <Column>
      {items
        .slice(0, shown)
        .map(toLine)
        .map(({ title, detail }, index) => (
          <Column key={index} gap={0}>
            <Text variant="label" numberOfLines={3}>
              {title}
            </Text>
            {detail ? (
              <Text variant="small" tone={detailTone}>
                {detail}
              </Text>
            ) : null}
          </Column>
        ))}
      {left > 0 && (
        <Button
          compact
          label={t('common.showMore', { number: left })}
          onPress={() => setShown(shown + MORE)}
        />
      )}
    </Column>
  );
}
