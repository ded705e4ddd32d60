import { createFormHook, createFormHookContexts, type AnyFormApi } from '@tanstack/react-form';
import { useState } from 'react';
import type { TextInput } from 'react-native';
import { TextField, type TextFieldProps } from '../ui/text-field';

const { fieldContext, formContext, useFieldContext } = createFormHookContexts();

function FormTextField(props: TextFieldProps) {
  const field = useFieldContext<string>();
  const [issue] = field.state.meta.errors as ({ message: string } | undefined)[];
  return (
    <TextField
      value={field.state.value}
      error={issue?.message}
      onChangeText={field.handleChange}
      onBlur={field.handleBlur}
      {...props}
    />
  );
}

function FormAmountField(props: TextFieldProps) {
  return <FormTextField inputMode="decimal" selectTextOnFocus {...props} />;
}

export const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { TextField: FormTextField, AmountField: FormAmountField },
  formComponents: {},
});

/** Moves the keyboard's focus through a form. `fieldNames` is in screen order. */
export function useFieldFocus<Name extends string>(fieldNames: readonly Name[]) {
  const [inputs] = useState(() => new Map<Name, TextInput | null>());

  function getFocusProps(name: Name): Partial<TextFieldProps> {
    const nextName = fieldNames[fieldNames.indexOf(name) + 1];
    return {
      ref: (input) => void inputs.set(name, input),
      enterKeyHint: nextName ? 'next' : 'done',
      submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () => nextName && inputs.get(nextName)?.focus(),
    };
  }

  /** Focusing also scrolls the field and its error into view. */
  function focusInvalidField({ formApi }: { formApi: AnyFormApi }): void {
    const invalidName = fieldNames.find((name) => formApi.getFieldMeta(name)?.isValid === false);
    if (invalidName) inputs.get(invalidName)?.focus();
  }

  return { getFocusProps, focusInvalidField };
}
