export function removeNonDigits(text: string): string {
  return text.replace(/\D/g, '');
}
