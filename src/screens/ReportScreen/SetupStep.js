import { zodResolver } from '@hookform/resolvers/zod'
import { useNavigation } from '@react-navigation/native'
import { useForm, useFormState } from 'react-hook-form'
import { Keyboard, StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import {
  AppBar,
  BottomBar,
  Button,
  DiscardGuard,
  ScrollContent,
  showErrorToast,
} from '../../components'
import { useI18n } from '../../i18n'
import { editMatch, selectMatchSummaries, selectSettings, updateSettings } from '../../redux'
import { IncompleteCards } from './IncompleteCards'
import { ReportFields } from './ReportFields'
import { ReportLock } from './ReportLock'
import {
  createReportFormSchema,
  getReportChanges,
  getReportValues,
  hasReportChanges,
} from './reportValues'

export function SetupStep({ match }) {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const summaries = useSelector(selectMatchSummaries)
  const { refereeName: defaultRefereeName } = useSelector(selectSettings)
  const form = useForm({
    defaultValues: getReportValues(match, { summaries, defaultRefereeName }),
    resolver: zodResolver(createReportFormSchema(t)),
  })
  const { isDirty, isSubmitting } = useFormState({ control: form.control })

  async function saveAndPreview(values) {
    try {
      if (hasReportChanges(match, values)) {
        await dispatch(editMatch(match.id, (storedMatch) => getReportChanges(storedMatch, values)))
      }
    } catch {
      showErrorToast(t('common.form.saveFailed'))
      return
    }
    // The first name entered becomes the default of later reports.
    if (!defaultRefereeName) dispatch(updateSettings({ refereeName: values.refereeName }))
    form.reset(values)
    Keyboard.dismiss()
    navigation.navigate('ReportPreview')
  }

  return (
    <>
      <AppBar title={t('report.title')} onBack={navigation.goBack} />
      <ReportLock>
        <ScrollContent>
          <IncompleteCards match={match} />
          <ReportFields form={form} match={match} />
        </ScrollContent>
        <BottomBar>
          <Button
            icon="file-eye-outline"
            label={t('report.form.preview')}
            isLoading={isSubmitting}
            style={styles.button}
            testID="preview-report"
            onPress={form.handleSubmit(saveAndPreview)}
          />
        </BottomBar>
      </ReportLock>
      <DiscardGuard hasChanges={isDirty} />
    </>
  )
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } })
