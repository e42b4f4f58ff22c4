import { formatAddress, normalizePostalCode, type PostalAddress } from '@engawa/core';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../components/OptionSheet';
import { TextField } from '../../../components/TextField';
import { usePostalCodeLookup } from '../../../data/resume/usePostalCodeLookup';
import { useValidationMessage } from '../../../i18n/useValidationMessage';
import type { BasicInfoForm } from './BasicInfoForm';

/** Fills the address once seven digits are typed. The student picks when there are several, or text to replace. */
export function PostalCodeField({ form }: { form: BasicInfoForm }): ReactElement {
  const { t } = useTranslation();
  const getValidationMessage = useValidationMessage();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name: 'postalCode' });
  const lookup = usePostalCodeLookup();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const addresses = lookup.data ?? [];

  function fillAddress({ prefecture, address }: PostalAddress): void {
    form.setValue('prefecture', prefecture);
    // An address that is already in this town keeps its street number.
    if (!form.getValues('address').includes(address))
      form.setValue('address', address, { shouldValidate: true });
  }

  function handleAddresses([firstAddress, ...otherAddresses]: PostalAddress[]): void {
    if (!firstAddress) return;
    const typedAddress = form.getValues('address').trim();
    const replacesText = typedAddress !== '' && !typedAddress.includes(firstAddress.address);
    if (otherAddresses.length > 0 || replacesText) setIsPickerOpen(true);
    else fillAddress(firstAddress);
  }

  function handleChangeText(text: string): void {
    onChange(text);
    const postalCode = normalizePostalCode(text);
    if (postalCode === null) lookup.reset();
    else if (postalCode !== lookup.variables) lookup.mutate(postalCode, { onSuccess: handleAddresses });
  }

  const lookupState = lookup.isSuccess && addresses.length === 0 ? 'notFound' : lookup.status;
  return (
    <>
      <TextField
        ref={ref}
        label={t('resume.fields.postalCode')}
        value={value}
        onChangeText={handleChangeText}
        onBlur={onBlur}
        errorMessage={getValidationMessage(fieldState.error?.message)}
        hint={t(`resume.postalLookup.${lookupState}`)}
        isOptional
        inputMode="numeric"
        autoComplete="postal-code"
      />
      <OptionSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('resume.postalLookup.pick')}
        options={addresses.map((address, index) => ({ value: index, label: formatAddress(address, 'ja') }))}
        selectedValues={[]}
        onChange={(indexes) =>
          addresses.filter((_address, index) => indexes.includes(index)).forEach(fillAddress)
        }
        maxSelectionCount={1}
      />
    </>
  );
}
