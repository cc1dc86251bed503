import { useState } from 'react'
import { SectionList, StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'

import {
  BottomBar,
  Button,
  ChoiceChips,
  EmptyState,
  Section,
  SectionHeading,
} from '../../../components'
import { useI18n } from '../../../i18n'
import { SCREEN_PADDING } from '../../../theme'
import { ErrorRow, ImportedPlayerRow, SkippedRow } from './PreviewRows'

function ImportModeChoice({ playerCount, isReplacing, onChange }) {
  const { t } = useI18n()
  const question = t('squad.import.existingPlayers', { count: playerCount })
  return (
    <Section isPadded>
      <Text variant="titleMedium">{question}</Text>
      <ChoiceChips
        label={question}
        options={[
          { value: false, label: t('squad.import.merge') },
          { value: true, label: t('squad.import.replace') },
        ]}
        value={isReplacing}
        onChange={onChange}
      />
      <Text variant="bodyMedium">
        {isReplacing ? t('squad.import.replaceHint') : t('squad.import.mergeHint')}
      </Text>
    </Section>
  )
}

/** Shows the result of parseSquadText. onConfirm receives the current players that are kept. */
export function SheetPreview({ result, currentPlayers, kitColors, onEdit, onConfirm }) {
  const { t } = useI18n()
  const [isReplacing, setIsReplacing] = useState(false)
  const { players, errors, skippedLines } = result
  const keptPlayers = isReplacing ? [] : currentPlayers

  // A skipped line may be a player without a number, so it is listed before the players.
  const sections = [
    {
      key: 'errors',
      title: t('squad.import.errorsTitle', { total: errors.length }),
      data: errors,
      renderItem: ({ item }) => <ErrorRow error={item} />,
    },
    {
      key: 'skipped',
      title: t('squad.import.skippedTitle', { total: skippedLines.length }),
      data: skippedLines,
      renderItem: ({ item }) => <SkippedRow line={item} />,
    },
    {
      key: 'players',
      title: t('squad.import.playersTitle', { total: players.length }),
      data: players,
      renderItem: ({ item }) => (
        <ImportedPlayerRow
          player={item}
          kitColors={kitColors}
          replacedPlayer={keptPlayers.find(({ number }) => number === item.number)}
        />
      ),
    },
  ].filter(({ data }) => data.length > 0)

  const header =
    players.length === 0 ? (
      <EmptyState
        icon="account-search-outline"
        title={t('squad.import.noPlayersTitle')}
        message={t('squad.import.noPlayersMessage')}
      />
    ) : (
      currentPlayers.length > 0 && (
        <ImportModeChoice
          playerCount={currentPlayers.length}
          isReplacing={isReplacing}
          onChange={setIsReplacing}
        />
      )
    )

  return (
    <>
      <SectionList
        sections={sections}
        initialNumToRender={20}
        stickySectionHeadersEnabled={false}
        style={styles.list}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header || null}
        ListHeaderComponentStyle={styles.header}
        renderSectionHeader={({ section }) => (
          <SectionHeading style={styles.heading}>{section.title}</SectionHeading>
        )}
      />
      <BottomBar>
        <Button
          mode={players.length > 0 ? 'tonal' : 'filled'}
          label={t('squad.import.editText')}
          style={styles.button}
          onPress={onEdit}
        />
        {players.length > 0 && (
          <Button
            label={t('squad.import.confirm', { count: players.length })}
            style={styles.button}
            onPress={() => onConfirm(keptPlayers)}
            testID="import-confirm"
          />
        )}
      </BottomBar>
    </>
  )
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { gap: 4, padding: SCREEN_PADDING, paddingTop: 4 },
  header: { paddingTop: 12 },
  heading: { paddingTop: 12, paddingBottom: 4 },
  button: { flexGrow: 1 },
})
