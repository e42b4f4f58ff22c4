import { zodResolver } from '@hookform/resolvers/zod';
import { cloneDeep } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useRef } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import { getDraft, useDraftStore } from '../../stores/draftStore';
import { type DraftSource, readDraftValues, writeDraftValues } from './draftSource';

/**
 * A form that starts from its draft, or else from `savedValues`, and keeps each change on the device.
 * It takes over a newer stored revision only while it has nothing unsaved.
 */
export function useDraftForm<Values extends FieldValues, Fields extends FieldValues>(
  source: DraftSource<Values, Fields>,
): UseFormReturn<Values, unknown, Fields> {
  const initialValues = readDraftValues(source);
  const form = useForm<Values, unknown, Fields>({
    defaultValues: initialValues as DefaultValues<Values>,
    resolver: zodResolver(source.schema),
    mode: 'onTouched',
  });
  // The values that the form and the draft last agreed on, which tells which of them has changed.
  const syncedValuesRef = useRef(initialValues);
  const sourceRef = useRef(source);

  useEffect(() => {
    sourceRef.current = source;
    function copyDraftToForm(): void {
      const values = readDraftValues(source);
      if (isEqual(values, syncedValuesRef.current)) return;
      syncedValuesRef.current = values;
      form.reset(values);
    }
    copyDraftToForm();
    return useDraftStore.subscribe(copyDraftToForm);
  }, [form, source]);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          if (isEqual(values, syncedValuesRef.current)) return;
          syncedValuesRef.current = cloneDeep(values);
          writeDraftValues(sourceRef.current, values);
        },
      }),
    [form],
  );

  // A draft that was left invalid shows its errors on return.
  useEffect(() => {
    const draft = getDraft(source.draftKey);
    if (draft?.target && draft.fields === null) void form.trigger();
  }, [form, source.draftKey]);

  return form;
}
