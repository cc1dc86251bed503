import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { Text, TextInput } from 'react-native-paper'

import { Button, InlineNotice, ScrollContent, useServices } from '../../../components'
import { useI18n } from '../../../i18n'
import { parseSquadText } from '../../../squad'
import { readSheetFile } from './readSheetFile'

/** Calls onPreview(text, result) once the pasted text or the picked file has been parsed. */
export function SheetInput({ text, onChangeText, onPreview }) {
  const { t } = useI18n()
  const { documentPicker, temporaryFiles } = useServices()
  const [errorMessage, setErrorMessage] = useState(null)
  const [isReadingFile, setIsReadingFile] = useState(false)

  function previewText(sheetText, emptyMessage) {
    const result = parseSquadText(sheetText)
    const textError = result.errors.find(({ lineNumber }) => lineNumber === null)
    if (textError) setErrorMessage(t(`squad.import.errors.${textError.code}`))
    else if (sheetText.trim() === '') setErrorMessage(emptyMessage)
    else onPreview(sheetText, result)
  }

  async function previewFile() {
    setErrorMessage(null)
    setIsReadingFile(true)
    try {
      const file = await documentPicker.pickFile()
      if (!file) return
      const fileText = await readSheetFile(temporaryFiles, file)
      if (fileText === null) setErrorMessage(t('squad.import.errors.textTooLong'))
      else previewText(fileText, t('squad.import.fileEmpty'))
    } catch {
      setErrorMessage(t('squad.import.fileUnreadable'))
    } finally {
      setIsReadingFile(false)
    }
  }

  function changeText(newText) {
    setErrorMessage(null)
    onChangeText(newText)
  }

  return (
    <ScrollContent>
      <Text variant="bodyLarge">{t('squad.import.instructions')}</Text>
      <TextInput
        mode="outlined"
        label={t('squad.import.label')}
        aria-label={t('squad.import.label')}
        placeholder={t('squad.import.example')}
        multiline
        autoCorrect={false}
        value={text}
        contentStyle={styles.input}
        onChangeText={changeText}
      />
      {errorMessage && <InlineNotice tone="error" message={errorMessage} />}
      <Button
        label={t('squad.import.preview')}
        onPress={() => previewText(text, t('squad.import.textRequired'))}
      />
      <Button
        mode="tonal"
        icon="file-delimited-outline"
        label={t('squad.import.chooseFile')}
        isLoading={isReadingFile}
        onPress={previewFile}
      />
    </ScrollContent>
  )
}

const styles = StyleSheet.create({ input: { height: 200 } })
