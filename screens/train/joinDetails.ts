/** Joins the parts of a subtitle or a screen-reader label, and leaves out the absent ones. */
export function joinDetails(
  details: readonly (string | false | undefined)[],
  separator = ' · ',
): string {
  return details.filter(Boolean).join(separator);
}
