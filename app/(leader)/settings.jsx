import { Banner } from '@/components/common/Banner';
import { Button, ButtonRow } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ChoiceField, optionsOf } from '@/components/common/Choice';
import { Hint } from '@/components/common/Field';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { Toggle } from '@/components/common/Toggle';
import { SavedField } from '@/components/settings/SavedField';
import { goBack } from '@/config/routes';
import { useSettingsScreen } from '@/features/settings/hooks/useSettingsScreen';
import { useTexts } from '@/hooks/useTexts';
import { APPEARANCES, EXPORT_FORMATS } from '@/validation/records';

export default function SettingsScreen() {
  const { t, explain } = useTexts();
  const { bind, recipient, server, languages, backup, forgetMe, version } = useSettingsScreen();

  return (
    <Screen title={t('settings.title')} onBack={goBack}>
      <Section title={t('settings.sending')}>
        <Card>
          <Toggle
            label={t('settings.safeMode')}
            hint={t('settings.safeModeHint')}
            {...bind('safeMode')}
          />
          <SavedField
            label={t('settings.recipient')}
            hint={t('settings.recipientHint')}
            inputMode="email"
            {...recipient}
          />
          <ChoiceField
            label={t('settings.format')}
            hint={t('settings.formatHint')}
            options={optionsOf(EXPORT_FORMATS, t, 'settings.formats')}
            {...bind('exportFormat')}
          />
        </Card>
      </Section>
      <Section title={t('settings.selfRegistration')}>
        <Card>
          <SavedField
            label={t('settings.server')}
            hint={t('settings.serverHint')}
            inputMode="url"
            {...server}
          />
          {forgetMe && <Hint>{t('settings.remembered')}</Hint>}
          {forgetMe && <Button compact label={t('join.forget')} onPress={forgetMe} />}
        </Card>
      </Section>
      <Section title={t('settings.display')}>
        <Card>
          <ChoiceField
            label={t('settings.appearance')}
            options={optionsOf(APPEARANCES, t, 'settings.appearances')}
            {...bind('appearance')}
          />
          <ChoiceField label={t('settings.language')} options={languages} {...bind('language')} />
        </Card>
      </Section>
      <Section title={t('backup.title')}>
        <Card gap={12}>
          <Hint>{t('backup.hint')}</Hint>
          {backup.error && <Banner title={explain(backup.error)} />}
          <ButtonRow>
            <Button compact grow icon="upload" label={t('backup.create')} onPress={backup.create} />
            <Button
              compact
              grow
              icon="download"
              label={t('backup.restore')}
              onPress={backup.restore}
            />
          </ButtonRow>
        </Card>
      </Section>
      <Hint center>{t('settings.version', { version })}</Hint>
    </Screen>
  );
}
