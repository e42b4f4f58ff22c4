import type { AnswerWarning } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';

/** Takes the result of `listAnswerWarnings`. */
export function AnswerWarnings({ warnings }: { warnings: AnswerWarning[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {warnings.map(({ kind, ...values }) => {
        const message = t(`guidance.warnings.${kind}`, values);
        return (
          <Notice
            key={message}
            tone={kind === 'overLimit' ? 'danger' : 'warning'}
            icon="alert-circle-outline"
            message={message}
          />
        );
      })}
    </>
  );
}
