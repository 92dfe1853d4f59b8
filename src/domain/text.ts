const SPLIT_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

/** The result never ends in white space or in half of a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(SPLIT_SURROGATE_PATTERN, '').trimEnd();
}

/** Like `truncateText`, with an ellipsis after a cut. */
export function abbreviateText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${truncateText(text, maxLength)}…` : text;
}
