import { type ReactElement, useRef } from 'react';
import { type Control, type FieldPath, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/FormTextField';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';

const FORMATS = ['online', 'inPerson'] as const;
type Format = (typeof FORMATS)[number];

interface LocationValues {
  isOnline: boolean;
  /** A link when `isOnline`, otherwise an address. */
  location: string;
}

interface LocationFieldsProps<Values extends LocationValues, Output> {
  control: Control<Values, unknown, Output>;
  characterLimit: number;
  linkHint?: string;
}

/** Each format keeps its own text, so that a private link never becomes a public address. */
export function LocationFields<Values extends LocationValues, Output>({
  control,
  characterLimit,
  linkHint,
}: LocationFieldsProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const locationName = 'location' as FieldPath<Values>;
  const isOnlineField = useController({ control, name: 'isOnline' as FieldPath<Values> }).field;
  const locationField = useController({ control, name: locationName }).field;
  const textByFormatRef = useRef<Record<Format, string>>({ online: '', inPerson: '' });
  const isOnline = Boolean(isOnlineField.value);
  const format = isOnline ? 'online' : 'inPerson';

  function selectFormat(newFormat: Format): void {
    textByFormatRef.current[format] = String(locationField.value);
    isOnlineField.onChange(newFormat === 'online');
    locationField.onChange(textByFormatRef.current[newFormat]);
  }

  return (
    <Section title={t('meetings.location.title')}>
      <SegmentedControl
        options={FORMATS.map((value) => ({ value, label: t(`meetings.${value}`) }))}
        value={format}
        onChange={selectFormat}
      />
      <FormTextField
        control={control}
        name={locationName}
        label={t(`meetings.location.${format}`)}
        placeholder={isOnline ? 'https://' : undefined}
        hint={isOnline ? linkHint : undefined}
        characterLimit={characterLimit}
        inputMode={isOnline ? 'url' : 'text'}
        autoCapitalize={isOnline ? 'none' : 'sentences'}
        autoCorrect={!isOnline}
        returnKeyType="done"
      />
    </Section>
  );
}
