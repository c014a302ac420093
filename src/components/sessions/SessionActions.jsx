import { Button, ButtonRow } from '@/components/common/Button';
import { useTexts } from '@/hooks/useTexts';

export function AddButtons({ onGo }) {
  const { t } = useTexts();
  return (
    <ButtonRow>
      <Button
        compact
        grow
        icon="user-plus"
        label={t('session.addPerson')}
        onPress={() => onGo('person')}
      />
      <Button
        compact
        grow
        icon="users"
        label={t('regulars.add')}
        onPress={() => onGo('regulars')}
      />
    </ButtonRow>
  );
}

export function SessionActions({ sending: { offers, busy, choose }, onGo }) {
  const { t } = useTexts();
  const button = (action, props) =>
    offers[action] && (
      <Button
        grow
        busy={busy}
        label={t(`session.${action}`)}
        onPress={() => choose(action)}
        {...props}
      />
    );

  return (
    <ButtonRow>
      {button('end', { icon: 'flag' })}
      {offers.end && (
        <Button
          grow
          kind="primary"
          icon="qr-code"
          label={t('session.showQr')}
          onPress={() => onGo('qr')}
        />
      )}
      {button('sendAgain', { icon: 'repeat' })}
      {button('sendAnyway', { icon: 'send' })}
      {button('send', { icon: 'send', kind: 'primary' })}
    </ButtonRow>
  );
}
