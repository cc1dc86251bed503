/** A4, in points. */
export const REPORT_PAGE = {
  width: 595,
  height: 842,
  margins: { top: 34, right: 40, bottom: 44, left: 40 },
}
