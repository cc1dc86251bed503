import { usePreventRemove } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useWatch } from 'react-hook-form'

import { AppBar, DiscardGuard, useServices } from '../../../components'
import { useI18n } from '../../../i18n'
import { mergePlayers } from '../../../squad'
import { useDraftField } from '../useDraftField'
import { SheetInput } from './SheetInput'
import { SheetPreview } from './SheetPreview'

export function ImportScreen({ navigation, route }) {
  const { t } = useI18n()
  const { random } = useServices()
  const { side } = route.params
  const kitColors = useWatch({ name: `${side}Colors` })
  const [players, setPlayers] = useDraftField(`${side}Players`)
  const [text, setText] = useState('')
  const [preview, setPreview] = useState(null)
  const [isImported, setIsImported] = useState(false)

  const closePreview = () => setPreview(null)
  usePreventRemove(preview !== null && !isImported, closePreview)

  useEffect(() => {
    if (isImported) navigation.goBack()
  }, [isImported, navigation])

  function openPreview(sheetText, result) {
    setText(sheetText)
    // The players are copied, so that the preview does not change while the screen closes.
    setPreview({ result, currentPlayers: players })
  }

  function importPlayers(keptPlayers) {
    const newPlayers = preview.result.players.map((player) => ({
      id: random.createId(),
      ...player,
    }))
    setPlayers(mergePlayers(keptPlayers, newPlayers))
    setIsImported(true)
  }

  return (
    <>
      <AppBar
        title={preview ? t('squad.import.previewTitle') : t('squad.import.title')}
        onBack={navigation.goBack}
      />
      {preview ? (
        <SheetPreview
          result={preview.result}
          currentPlayers={preview.currentPlayers}
          kitColors={kitColors}
          onEdit={closePreview}
          onConfirm={importPlayers}
        />
      ) : (
        <>
          <SheetInput text={text} onChangeText={setText} onPreview={openPreview} />
          <DiscardGuard hasChanges={text.trim() !== ''} />
        </>
      )}
    </>
  )
}
