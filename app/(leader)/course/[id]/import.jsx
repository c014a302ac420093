import { Missing } from '@/components/app/Missing';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Pending } from '@/components/common/EmptyState';
import { Hint, TextField } from '@/components/common/Field';
import { Screen } from '@/components/common/Screen';
import { ColumnMatcher } from '@/components/import/ColumnMatcher';
import { ImportPreview } from '@/components/import/ImportPreview';
import { useImport } from '@/features/import/hooks/useImport';
import { useTexts } from '@/hooks/useTexts';

export default function ImportScreen() {
  const { t, explain } = useTexts();
  const { course, pending, preview, columns, refusal, ...screen } = useImport();
  if (!course) return <Missing />;
  const count = preview && !pending ? preview.people.length : 0;

  return (
    <Screen
      title={t('import.title')}
      subtitle={course.name}
      onBack={screen.back}
      footer={
        count > 0 && (
          <Button
            kind="primary"
            label={t('import.confirm', { count })}
            busy={screen.busy}
            onPress={screen.confirm}
          />
        )
      }
    >
      {screen.fileName ? (
        <Banner
          tone="info"
          icon="file-text"
          title={screen.fileName}
          action={{ label: t('import.clear'), onPress: screen.clear }}
        />
      ) : (
        <Card>
          <Hint>{t('import.intro')}</Hint>
          <Button icon="file-text" label={t('import.chooseFile')} onPress={screen.chooseFile} />
          <TextField
            multiline
            label={t('import.paste')}
            hint={t('import.pasteHint')}
            {...screen.paste}
          />
        </Card>
      )}
      {refusal && <Banner title={explain(refusal.error, { row: refusal.row })} />}
      {pending && <Pending {...pending} />}
      {preview && (
        <>
          <ImportPreview
            preview={preview}
            titles={screen.titles}
            columns={columns}
            describe={screen.describe}
          />
          <ColumnMatcher
            columns={columns}
            fields={course.fields}
            headerSwitch={screen.headerSwitch}
            onMatch={screen.match}
          />
        </>
      )}
    </Screen>
  );
}
