export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
