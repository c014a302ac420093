import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Hint } from '@/components/common/Field';
import { Icon } from '@/components/common/Icon';
import { layout, Row } from '@/components/common/Layout';
import { Section } from '@/components/common/Section';
import { useTexts } from '@/hooks/useTexts';
import { CourseRow } from './CourseRow';

export function CurrentCourses({ items, onOpen, onShortcut }) {
  const { t } = useTexts();
  const shortcuts = (item) => (
    <>
      <Button
        compact
        grow
        kind="quiet"
        icon="user-plus"
        label={t('session.addPerson')}
        onPress={() => onShortcut(item, 'person')}
      />
      <Button
        compact
        grow
        kind="quiet"
        icon="qr-code"
        label={t('session.showQr')}
        onPress={() => onShortcut(item, 'qr')}
      />
    </>
  );

  return (
    <Section title={t('courses.current')}>
      {items.map((item) => (
        <CourseRow
          key={item.id}
          item={item}
          featured
          onPress={() => onOpen(item)}
          footer={onShortcut && shortcuts(item)}
        />
      ))}
      {items.length === 0 && (
        <Card>
          <Row gap={12}>
            <Icon name="clock" />
            <Hint style={layout.grow}>{t('courses.noneCurrent')}</Hint>
          </Row>
        </Card>
      )}
    </Section>
  );
}
