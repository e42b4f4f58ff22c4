import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SentCode } from '../../data/auth/useVerification';
import { useCallable } from '../../data/useAction';
import type { ScreenProps } from '../../navigation/rootParams';
import { showSuccess } from '../../stores/feedbackStore';
import { CodeStep } from './CodeStep';
import { PhoneStep } from './PhoneStep';

export function ChangePhoneScreen({ navigation }: ScreenProps<'ChangePhone'>): ReactElement {
  const { t } = useTranslation();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [previousPhone, setPreviousPhone] = useState<string>();
  const changePhoneNumber = useCallable('changePhoneNumber', {
    showsErrorInline: true,
    onSuccess: () => {
      showSuccess(t('auth.changePhone.done'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  if (sentCode === null) {
    return (
      <PhoneStep
        title={t('auth.changePhone.title')}
        message={t('auth.changePhone.message')}
        previousPhone={previousPhone}
        onSent={setSentCode}
      />
    );
  }
  return (
    <CodeStep
      sentCode={sentCode}
      submitCode={changePhoneNumber}
      onResent={setSentCode}
      onChangeNumber={() => {
        setPreviousPhone(sentCode.phone);
        setSentCode(null);
      }}
    />
  );
}
