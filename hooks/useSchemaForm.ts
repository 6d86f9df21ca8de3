import {
  type DefaultValues,
  type FieldValues,
  type ResolverResult,
  type UseFormReturn,
  set,
  useForm,
  useFormState,
} from 'react-hook-form'
import { type AnyObjectSchema, ValidationError } from 'yup'

interface SchemaForm<Values extends FieldValues> {
  form: UseFormReturn<Values>
  isDirty: boolean
  /** Calls `onValid` with the validated values, or shows each error beside its field. */
  submitForm: (onValid: (values: Values) => void) => Promise<void>
}

// Not @hookform/resolvers, which makes Metro bundle a second copy of react-hook-form.
async function validateValues<Values extends FieldValues>(
  schema: AnyObjectSchema,
  values: Values,
): Promise<ResolverResult<Values>> {
  try {
    return { values: await schema.validate(values, { abortEarly: false }), errors: {} }
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error
    const errors = {}
    // Reversed, so that a field keeps its first error.
    for (const { path = '', type, message } of error.inner.toReversed()) {
      set(errors, path, { type, message })
    }
    return { values: {}, errors }
  }
}

/** `schema` needs rules only for the fields that can be invalid; the others pass through. */
export function useSchemaForm<Values extends FieldValues>(
  schema: AnyObjectSchema,
  defaultValues: Values,
): SchemaForm<Values> {
  const form = useForm<Values>({
    resolver: (values) => validateValues(schema, values),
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
