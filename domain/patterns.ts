import { RE2JS } from 're2js';

// Admins write the patterns. RE2 matches in linear time, so none can freeze a phone or the server.
const compiled = new Map<string, RE2JS>();

export function matchesWhole(pattern: string, text: string): boolean {
  const regex = compiled.get(pattern) ?? RE2JS.compile(pattern);
  compiled.set(pattern, regex);
  return regex.matches(text);
}

export function isPattern(pattern: string): boolean {
  try {
    RE2JS.compile(pattern);
    return true;
  } catch {
    return false;
  }
}
