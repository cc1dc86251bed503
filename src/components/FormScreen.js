import { useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useFormState } from 'react-hook-form'

import { useI18n } from '../i18n'
import { AppBar, AppBarAction } from './AppBar'
import { DiscardGuard } from './DiscardGuard'
import { ScrollContent } from './ScrollContent'
import { showErrorToast } from './ToastHost'

/**
 * A screen around a react-hook-form `form`. The check action validates, awaits onSave(values) and
 * goes back. If onSave rejects, the screen stays open with its values and shows the failure.
 * `isClosing` leaves without the discard question, for example after a deletion.
 */
export function FormScreen({ title, form, onSave, isClosing = false, actions, children }) {
  const { t } = useI18n()
  const navigation = useNavigation()
  const { isDirty, isSubmitting } = useFormState({ control: form.control })
  const [isSaved, setIsSaved] = useState(false)
  const isDone = isSaved || isClosing

  useEffect(() => {
    if (isDone) navigation.goBack()
  }, [isDone, navigation])

  async function saveValues(values) {
    try {
      await onSave(values)
      setIsSaved(true)
    } catch {
      showErrorToast(t('common.form.saveFailed'))
    }
  }

  return (
    <>
      <AppBar
        title={title}
        onBack={navigation.goBack}
        actions={
          <>
            {actions}
            <AppBarAction
              icon="check"
              label={t('common.actions.save')}
              disabled={isSubmitting || isDone}
              onPress={form.handleSubmit(saveValues)}
            />
          </>
        }
      />
      <ScrollContent>{children}</ScrollContent>
      <DiscardGuard hasChanges={isDirty && !isDone} />
    </>
  )
}
