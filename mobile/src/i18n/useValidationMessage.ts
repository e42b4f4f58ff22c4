import type { ValidationCode } from '@engawa/core';
import { useTranslation } from 'react-i18next';
import { validation } from './en/validation';

function isValidationCode(message: string): message is ValidationCode {
  return message in validation;
}

/** Returns a function that gives the text for a schema's error message. zod's own messages are never shown. */
export function useValidationMessage(): (message: string | undefined) => string | undefined {
  const { t } = useTranslation();
  return (message) => message && t(`validation.${isValidationCode(message) ? message : 'invalid'}`);
}
