export * from './createReportHtml'
export * from './findIncompleteCards'
export * from './page'
