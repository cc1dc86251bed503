import { zodResolver } from '@hookform/resolvers/zod'
import { createStackNavigator } from '@react-navigation/stack'
import { useMemo, useState } from 'react'
import { FormProvider, useForm } from 'react-hook-form'
import { useSelector } from 'react-redux'

import { useServices, useStackScreenOptions } from '../../components'
import { useI18n } from '../../i18n'
import { selectPresetById } from '../../redux'
import { OverviewScreen } from './overview'
import { createDraft, createDraftSchema, createEmptyPreset } from './presetDraft'
import { ImportScreen } from './sheetImport'
import { KitScreen, PlayerScreen, TeamScreen } from './team'

const Stack = createStackNavigator()

/** A stack of views that edit one unsaved draft. Only the overview's check action stores it. */
export function PresetFormScreen({ route }) {
  const { t } = useI18n()
  const { random } = useServices()
  const screenOptions = useStackScreenOptions()
  const preset = useSelector((state) => selectPresetById(state, route.params?.presetId))
  const [defaultValues] = useState(() =>
    createDraft(preset ?? createEmptyPreset(random.createId())),
  )
  const resolver = useMemo(() => zodResolver(createDraftSchema(t)), [t])
  const form = useForm({ defaultValues, resolver, mode: 'onTouched' })

  return (
    <FormProvider {...form}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Overview" component={OverviewScreen} />
        <Stack.Screen name="Team" component={TeamScreen} />
        <Stack.Screen name="Kit" component={KitScreen} />
        <Stack.Screen name="Player" component={PlayerScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
      </Stack.Navigator>
    </FormProvider>
  )
}
