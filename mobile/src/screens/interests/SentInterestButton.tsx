import { noop } from 'es-toolkit/function';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

/** Takes the place of the button that sends an interest, since it cannot be sent again. */
export function SentInterestButton({ kind }: { kind: 'sent' | 'declined' }): ReactElement {
  const { t } = useTranslation();
  return kind === 'sent' ? (
    <Button icon="checkmark" label={t('interests.sent')} isDisabled onPress={noop} />
  ) : (
    <Button label={t('interests.status.declined')} isDisabled onPress={noop} />
  );
}
