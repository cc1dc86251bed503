import { useFormContext, useWatch } from 'react-hook-form'

/** Returns [value, setValue] for one field of the unsaved preset, from any of the form's views. */
export function useDraftField(name) {
  const { setValue } = useFormContext()
  return [useWatch({ name }), (value) => setValue(name, value, { shouldDirty: true })]
}
