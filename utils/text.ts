type TextPart = string | null | undefined | false;

/** Joins the non-empty parts of a subtitle: "Grandma · 90". */
export function joinDetails(parts: TextPart[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty parts of an accessibility label, with a pause between them. */
export function joinLabelParts(parts: TextPart[]): string {
  return parts.filter(Boolean).join(', ');
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns the first characters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const words = name
    .replace(/["«»“”()[\]]/g, '')
    .split(/\s+/)
    .filter(Boolean);
  const outerWords = words.length > 2 ? [words[0], words[words.length - 1]] : words;
  return outerWords.map((word) => Array.from(word)[0].toUpperCase()).join('');
}
