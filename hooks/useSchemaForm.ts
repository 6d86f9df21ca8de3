import { yupResolver } from '@hookform/resolvers/yup'
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
  useForm,
  useFormState,
} from 'react-hook-form'
import type { AnyObjectSchema } from 'yup'

interface SchemaForm<Values extends FieldValues> {
  form: UseFormReturn<Values>
  isDirty: boolean
  /** Calls `onValid` with the validated values, or shows each error beside its field. */
  submitForm: (onValid: (values: Values) => void) => Promise<void>
}

/** `schema` needs rules only for the fields that can be invalid; the others pass through. */
export function useSchemaForm<Values extends FieldValues>(
  schema: AnyObjectSchema,
  defaultValues: Values,
): SchemaForm<Values> {
  const form = useForm<Values>({
    resolver: yupResolver(schema) as Resolver<Values>,
    defaultValues: defaultValues as DefaultValues<Values>,
  })
  const { isDirty } = useFormState({ control: form.control })

  function submitForm(onValid: (values: Values) => void): Promise<void> {
    // An error that appears anew scrolls itself into view, also on a repeated submit.
    form.clearErrors()
    return form.handleSubmit((values) => onValid(values))()
  }

  return { form, isDirty, submitForm }
}
