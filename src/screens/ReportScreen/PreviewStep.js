import { useNavigation } from '@react-navigation/native'
import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useSelector } from 'react-redux'

import {
  AppBar,
  AppBarAction,
  BottomBar,
  Button,
  InlineNotice,
  useLayoutSize,
  useServices,
} from '../../components'
import { useI18n } from '../../i18n'
import { selectSettings } from '../../redux'
import { createReportHtml, findIncompleteCards, REPORT_PAGE } from '../../report'
import { SCREEN_PADDING, useThemedStyles } from '../../theme'
import { ReportLock } from './ReportLock'
import { useReportSharing } from './useReportSharing'

/** The viewer has the proportions of a page where they fit, and scrolls a longer report. */
function Page({ html }) {
  const { t } = useI18n()
  const { ReportViewer } = useServices()
  const styles = useThemedStyles(createStyles)
  const [{ width }, onLayout] = useLayoutSize()
  const height = (width * REPORT_PAGE.height) / REPORT_PAGE.width
  return (
    <View style={styles.pageArea} onLayout={onLayout}>
      <ReportViewer
        html={html}
        style={[styles.page, { height }]}
        accessibilityLabel={t('report.preview.page')}
      />
      <Text variant="bodySmall" maxFontSizeMultiplier={1.3} style={styles.hint}>
        {t('report.preview.zoomHint')}
      </Text>
    </View>
  )
}

function IncompleteCardsNotice({ match }) {
  const { t } = useI18n()
  const navigation = useNavigation()
  const count = findIncompleteCards(match).length
  if (count === 0) return null
  return (
    <InlineNotice
      tone="warning"
      message={t('report.incomplete.title', { count })}
      action={{ label: t('report.incomplete.review'), onPress: () => navigation.goBack() }}
    />
  )
}

export function PreviewStep({ match }) {
  const localization = useI18n()
  const { t } = localization
  const navigation = useNavigation()
  const styles = useThemedStyles(createStyles)
  const { showsOffenceCodes } = useSelector(selectSettings)
  const html = useMemo(
    () => createReportHtml(match, localization, { showsOffenceCodes }),
    [match, localization, showsOffenceCodes],
  )
  const { shareReport, isSharing, errorMessage } = useReportSharing(match, html)

  const closeAction = (
    <AppBarAction
      icon="close"
      label={t('common.actions.close')}
      onPress={() => navigation.getParent().goBack()}
    />
  )

  return (
    <>
      <AppBar title={t('report.preview.title')} onBack={navigation.goBack} actions={closeAction} />
      <ReportLock>
        <View style={styles.content}>
          {errorMessage ? (
            <InlineNotice tone="error" message={errorMessage} />
          ) : (
            <IncompleteCardsNotice match={match} />
          )}
          <Page html={html} />
        </View>
        <BottomBar>
          <Button
            icon="share-variant-outline"
            label={t('report.preview.share')}
            isLoading={isSharing}
            style={styles.button}
            testID="share-report"
            onPress={shareReport}
          />
        </BottomBar>
      </ReportLock>
    </>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    content: { flex: 1, gap: 12, padding: SCREEN_PADDING },
    pageArea: { flex: 1, justifyContent: 'center', gap: 8 },
    page: { flexShrink: 1, borderWidth: 1, borderColor: colors.outlineVariant },
    hint: { textAlign: 'center', color: colors.onSurfaceVariant },
    button: { flexGrow: 1 },
  })
