import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { showToast } from '@/components/common/Toasts';
import { goBack, routes } from '@/config/routes';
import { useCourseRegulars } from '@/features/regulars/hooks/useRegulars';
import { useDescribe } from '@/features/sessions/hooks/useDescribe';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTexts } from '@/hooks/useTexts';
import { useDevice, useRecord } from '@/providers/DeviceProvider';
import { pickTextFile } from '@/services/pickFile';
import { LIMITS } from '@/validation/limits';
import { previewImport, withFirstRowAsHeader } from '../import.rules';
import { readSheet } from '../sheet.rules';

const NOTHING = { text: '' };
const SAMPLE_LENGTH = 30;

export function useImport() {
  const { t } = useTexts();
  const device = useDevice();
  const { run, busy } = useAction();
  const { id } = useLocalSearchParams();
  const course = useRecord('course', id);
  const fields = course?.fields;
  const { all: regulars, pending } = useCourseRegulars(id, fields);
  // What was pasted or picked, and the user's corrections to how it was read.
  const [source, setSource] = useState(NOTHING);
  const { text, firstIsHeader = false, columns } = source;
  const leave = useLeaveGuard(Boolean(text) && !source.name);

  const isGiven = Boolean(source.name || text?.trim());
  const read = useMemo(
    () => (isGiven && fields ? readSheet(text, fields) : null),
    [isGiven, text, fields],
  );
  const sheet = useMemo(
    () =>
      read?.ok && {
        ...(firstIsHeader ? withFirstRowAsHeader(read) : read),
        columns: columns ?? read.columns,
      },
    [read, firstIsHeader, columns],
  );
  const preview = useMemo(
    () => sheet && previewImport(sheet, fields, regulars),
    [sheet, fields, regulars],
  );

  const back = () => goBack(routes.people(id));

  async function chooseFile() {
    const file = await pickTextFile({ maxBytes: LIMITS.importBytes, tooLarge: 'import_too_large' });
    if (file) setSource({ ...NOTHING, ...file });
  }

  async function confirm() {
    const imported = await device.regulars.import(course, preview.people);
    if (!imported.ok) return imported;
    showToast({ text: t('import.done', { count: preview.people.length }) });
    leave(back);
  }

  return {
    course,
    pending,
    preview,
    busy,
    back,
    describe: useDescribe(fields),
    fileName: source.name,
    refusal: [source, read].find((result) => result?.error),
    paste: { value: text, onChange: (typed) => setSource({ text: typed }) },
    titles: sheet?.titles,
    columns: sheet?.columns?.map((fieldId, index) => ({
      fieldId,
      title: sheet.header?.[index] || t('import.column', { number: index + 1 }),
      sample: sheet.rows.find(({ cells }) => cells[index])?.cells[index].slice(0, SAMPLE_LENGTH),
    })),
    headerSwitch: read?.header
      ? undefined
      : { value: firstIsHeader, onChange: (on) => setSource({ ...source, firstIsHeader: on }) },
    match: (column, fieldId) =>
      setSource({
        ...source,
        columns: sheet.columns.map((old, index) => (index === column ? fieldId : old)),
      }),
    chooseFile: () => run(chooseFile),
    clear: () => setSource(NOTHING),
    confirm: () => run(confirm),
  };
}
