import { Logo } from '@/components/app/Logo';
import { Banner } from '@/components/common/Banner';
import { Button, ButtonRow, IconButton } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Column } from '@/components/common/Layout';
import { Screen, screenStyles } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { goTo, routes } from '@/config/routes';
import { useTexts } from '@/hooks/useTexts';
import { CourseRow } from './CourseRow';
import { CurrentCourses } from './CurrentCourses';
import { DragList } from './DragList';
import { MoveButtons } from './MoveButtons';

/** The home screen on a phone, and the sidebar on a tablet. */
export function CourseList({ list }) {
  const { t } = useTexts();
  const { items, reordering } = list;
  const isEmpty = items.length === 0;
  const create = () => goTo(routes.newCourse());

  const warning = list.hasUnreadable && (
    <Banner
      title={t('app.unreadable')}
      message={t('app.unreadableBody')}
      action={{ label: t('common.dismiss'), onPress: list.dismissUnreadable }}
    />
  );

  const header = (
    <Column style={screenStyles.item}>
      {warning}
      <CurrentCourses items={list.current} onOpen={list.open} onShortcut={list.shortcut} />
      <Section
        title={t('courses.all')}
        action={
          items.length > 1 && (
            <Button
              compact
              kind="quiet"
              label={t(reordering ? 'courses.reorderDone' : 'courses.reorder')}
              onPress={list.toggleReordering}
            />
          )
        }
      />
    </Column>
  );

  const row = ({ item, drag, isActive }) => (
    <CourseRow
      item={item}
      selected={isActive || item.id === list.selectedId}
      onPress={() => list.open(item)}
      onLongPress={drag}
      delayLongPress={350}
      footer={
        reordering && (
          <MoveButtons
            name={item.course.name}
            index={item.index}
            total={items.length}
            onMove={list.move}
          />
        )
      }
    />
  );

  return (
    <Screen
      title="Hallroll"
      lead={<Logo />}
      scroll={isEmpty}
      actions={
        <IconButton
          icon="settings"
          label={t('settings.title')}
          onPress={() => goTo(routes.settings)}
        />
      }
      footer={
        <ButtonRow>
          <Button grow icon="camera" label={t('scan.title')} onPress={() => goTo(routes.scan)} />
          <Button
            grow
            icon="plus"
            kind={isEmpty ? 'secondary' : 'primary'}
            label={t('courses.new')}
            onPress={create}
          />
        </ButtonRow>
      }
    >
      {isEmpty ? (
        <>
          {warning}
          <EmptyState
            title={t('courses.empty')}
            message={t('courses.emptyBody')}
            action={{ label: t('courses.create'), onPress: create }}
          />
        </>
      ) : (
        <DragList items={items} header={header} renderItem={row} onMove={list.move} />
      )}
    </Screen>
  );
}
