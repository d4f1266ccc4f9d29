export type Permission = 'granted' | 'refused' | 'unanswered' | 'unsupported';

/** Why no reminder can ring. */
export type Silence = Exclude<Permission, 'granted'> | 'off';

export function silenceOf(permission: Permission, remindersEnabled: boolean): Silence | null {
  if (permission === 'refused' || permission === 'unsupported') return permission;
  if (!remindersEnabled) return 'off';
  return permission === 'granted' ? null : permission;
}
