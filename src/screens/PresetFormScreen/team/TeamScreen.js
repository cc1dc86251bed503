import { useState } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedRef } from 'react-native-reanimated'

import {
  BottomBar,
  Button,
  ConfirmationDialog,
  EmptyState,
  FormTextInput,
  InlineNotice,
  Kit,
  ListRow,
  Section,
  SectionHeading,
} from '../../../components'
import { useI18n } from '../../../i18n'
import { MAX_LENGTHS } from '../../../schemas'
import { getNextFreeNumber } from '../../../squad'
import { SCREEN_PADDING } from '../../../theme'
import { KitClashNotice } from '../KitClashNotice'
import { formatKitName } from '../kits'
import { useDraftField } from '../useDraftField'
import { DraftAppBar } from './DraftAppBar'
import { SquadList } from './SquadList'

export function TeamScreen({ navigation, route }) {
  const { t } = useI18n()
  const { side } = route.params
  const { control } = useFormContext()
  const kitColors = useWatch({ name: `${side}Colors` })
  const [players, setPlayers] = useDraftField(`${side}Players`)
  const [isConfirmingClear, setIsConfirmingClear] = useState(false)
  const scrollViewRef = useAnimatedRef()
  const isSquadFull = getNextFreeNumber(players) === null

  function clearSquad() {
    setPlayers([])
    setIsConfirmingClear(false)
  }

  return (
    <>
      <DraftAppBar title={t(`presets.team.title.${side}`)} doneTestID="team-done" />
      <Animated.ScrollView
        ref={scrollViewRef}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <FormTextInput
          control={control}
          name={`${side}Name`}
          label={t('presets.team.name')}
          maxLength={MAX_LENGTHS.name}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <Section>
          <ListRow
            label={t('presets.kit.title')}
            description={formatKitName(kitColors, t)}
            hasChevron
            onPress={() => navigation.navigate('Kit', { side })}
            testID="team-kit"
          >
            <Kit colors={kitColors} size={44} />
          </ListRow>
        </Section>
        <KitClashNotice />
        {isSquadFull && <InlineNotice message={t('squad.full')} />}
        {players.length === 0 ? (
          <View style={styles.squad}>
            <SectionHeading>{t('squad.title')}</SectionHeading>
            <EmptyState
              icon="account-group-outline"
              title={t('squad.emptyTitle')}
              message={t('squad.emptyMessage')}
            />
          </View>
        ) : (
          <View style={styles.squad}>
            <SectionHeading>{t('squad.titleWithCount', { total: players.length })}</SectionHeading>
            <SquadList
              players={players}
              kitColors={kitColors}
              scrollViewRef={scrollViewRef}
              onChange={setPlayers}
              onEdit={({ id }) => navigation.navigate('Player', { side, playerId: id })}
            />
            <Button
              mode="destructive"
              label={t('squad.clear')}
              onPress={() => setIsConfirmingClear(true)}
            />
          </View>
        )}
      </Animated.ScrollView>
      <BottomBar>
        <Button
          mode="tonal"
          icon="clipboard-arrow-down-outline"
          label={t('squad.importSheet')}
          style={styles.button}
          onPress={() => navigation.navigate('Import', { side })}
        />
        <Button
          icon="plus"
          label={t('squad.addPlayer')}
          disabled={isSquadFull}
          style={styles.button}
          onPress={() => navigation.navigate('Player', { side })}
        />
      </BottomBar>
      <ConfirmationDialog
        visible={isConfirmingClear}
        title={t('squad.clearTitle')}
        message={t('squad.clearMessage')}
        confirmLabel={t('common.actions.delete')}
        isDestructive
        onConfirm={clearSquad}
        onCancel={() => setIsConfirmingClear(false)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { gap: 16, padding: SCREEN_PADDING },
  squad: { gap: 8 },
  button: { flexGrow: 1 },
})
